import { Platform } from 'react-native';

export function buildCallUrl(phone: string): string {
  return `tel:${removeSpaces(phone)}`;
}

export function buildSmsUrl(phone: string, body?: string): string {
  const url = `sms:${removeSpaces(phone)}`;
  // Messages on iOS reads the body only after "&".
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return body === undefined ? url : `${url}${separator}body=${encodeURIComponent(body)}`;
}

function removeSpaces(phone: string): string {
  return phone.replaceAll(' ', '');
}

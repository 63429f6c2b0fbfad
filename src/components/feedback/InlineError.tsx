import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ThemedText } from '../ThemedText';

export function InlineError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <ThemedText role="alert" variant="bodySmall" color="danger">
      {message}
    </ThemedText>
  );
}

import type { PersonaId } from '@/types/entities';

export type ColorScheme = 'light' | 'dark';

export interface Palette {
  backgroundGradient: readonly [string, string, string];
  star: string;
  card: string;
  border: string;
  /** The outline of inputs and toggles, with a contrast of at least 3:1. */
  controlBorder: string;
  /** The opaque fill of sheets, dialogs and the tab bar. */
  surface: string;
  scrim: string;
  shadow: string;
  text: string;
  textSecondary: string;
  accent: string;
  /** Lilac in the dark scheme too, where translucent gold turns brown. */
  accentTint: string;
  /** Replaces `accent` as the fill of a disabled button, which is translucent. */
  accentDisabled: string;
  onAccent: string;
  danger: string;
  dangerTint: string;
  eclipseDisc: string;
  eclipseCrescent: string;
  persona: Record<PersonaId, string>;
}

/** The background disc and the glow of drawings. Both schemes share them: dark tints look grey. */
export const glowColors: Record<PersonaId, string> = {
  mirror: '#5FB4F0',
  shadow: '#9B72FF',
  wise: '#FFB84D',
  child: '#FF8A7A',
  anima: '#3FD6BC',
};

const dark: Palette = {
  backgroundGradient: ['#06041A', '#110A33', '#241650'],
  star: '#F5F1FF',
  card: 'rgba(255, 255, 255, 0.08)',
  border: 'rgba(255, 255, 255, 0.12)',
  controlBorder: 'rgba(255, 255, 255, 0.36)',
  surface: '#1A1240',
  scrim: 'rgba(3, 2, 14, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  text: '#F5F1FF',
  textSecondary: '#C3BBDC',
  accent: '#F2C879',
  accentTint: 'rgba(166, 132, 255, 0.2)',
  accentDisabled: '#C0A8FF',
  onAccent: '#1A1240',
  danger: '#FF9C9C',
  dangerTint: 'rgba(255, 156, 156, 0.14)',
  eclipseDisc: '#06041A',
  eclipseCrescent: '#F2C879',
  persona: {
    mirror: '#A9D8EC',
    shadow: '#C0A8FF',
    wise: '#F2C879',
    child: '#FFAFA3',
    anima: '#7FE0CC',
  },
};

const light: Palette = {
  backgroundGradient: ['#F5F0FB', '#EDE2F5', '#F1DEE2'],
  star: '#8B6BBF',
  card: 'rgba(255, 255, 255, 0.8)',
  border: 'rgba(42, 22, 80, 0.14)',
  controlBorder: 'rgba(42, 22, 80, 0.5)',
  surface: '#FFFFFF',
  scrim: 'rgba(42, 22, 80, 0.45)',
  shadow: 'rgba(42, 22, 80, 0.14)',
  text: '#2A1650',
  textSecondary: '#5A4A7A',
  accent: '#55249A',
  accentTint: 'rgba(85, 36, 154, 0.09)',
  accentDisabled: '#55249A',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  dangerTint: 'rgba(179, 38, 30, 0.06)',
  eclipseDisc: '#1A1240',
  eclipseCrescent: '#E0A93F',
  persona: {
    mirror: '#1C5F7D',
    shadow: '#55249A',
    wise: '#7A5200',
    child: '#A33A2C',
    anima: '#0F6656',
  },
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

export type Scheme = 'light' | 'dark';

const light = {
  page: '#E3D8CA',
  card: '#F4ECE3',
  bar: '#D6C8B7',
  track: '#E6DBCD',
  line: '#D9CCBC',
  text: '#1E130E',
  secondary: '#5C4A3C',
  accent: '#6B3F22',
  onAccent: '#F4ECE3',
  /** A wash of the accent, behind round buttons and badges. */
  tint: '#6B3F221C',
  danger: '#8C2B1E',
  outline: '#8A6C55',
  switchOff: '#A69380',
  scrim: '#1E130E80',
  onGradient: '#F4ECE3',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;

const dark: Palette = {
  page: '#1E130E',
  card: '#2E2018',
  bar: '#281B14',
  track: '#3F2E23',
  line: '#43342B',
  text: '#F4ECE3',
  secondary: '#BAAB9C',
  accent: '#DDA877',
  onAccent: '#1E130E',
  tint: '#DDA87726',
  danger: '#F09A8A',
  outline: '#9A7F69',
  switchOff: '#5C4A3C',
  scrim: '#000000A6',
  onGradient: '#F4ECE3',
};

export const PALETTES: Record<Scheme, Palette> = { light, dark };

export const GRADIENT = ['#6B3F22', '#432617'] as const;
export const GRADIENT_ACCENT = '#F5C9A0';
export const GRADIENT_TRACK = '#F4ECE340';
export const MOOD_GRADIENT = ['#82B1EC', '#D9BB4E', '#86C47E'] as const;
export const SHADOW = '0px 8px 24px #1E130E47';

/** The light value is the one stored. */
export const HABIT_COLORS = {
  green: { light: '#3F7A3A', dark: '#86C47E' },
  blue: { light: '#2F66A8', dark: '#82B1EC' },
  red: { light: '#B5432E', dark: '#EE8B76' },
  violet: { light: '#6F4FA8', dark: '#B59BEA' },
  pink: { light: '#A83F70', dark: '#EA8DB7' },
  gold: { light: '#8A6D0B', dark: '#D9BB4E' },
  teal: { light: '#1F7A76', dark: '#5FC4BE' },
  orange: { light: '#B35A12', dark: '#F0A05A' },
} as const;

/** An imported colour that is not one of ours is shown as it is. */
export function habitColorIn(scheme: Scheme, stored: string): string {
  return (
    Object.values(HABIT_COLORS).find((pair) => pair.light === stored.toUpperCase())?.[scheme] ??
    stored
  );
}

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@hubmile/core/brand/colors';
import type { TextStyle } from 'react-native';

export type ColorName = keyof Colors;
/** Each tone names a text colour and, with the suffix `Tint`, its background. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

export const TYPOGRAPHY = {
  display: { fontSize: 64, fontWeight: '900' },
  hero: { fontSize: 28, fontWeight: '900' },
  title: { fontSize: 22, fontWeight: '900' },
  amount: { fontSize: 20, fontWeight: '900' },
  section: { fontSize: 18, fontWeight: '700' },
  cardTitle: { fontSize: 16, fontWeight: '700' },
  input: { fontSize: 16 },
  label: { fontSize: 14, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20 },
  hint: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export const RADII = { tag: 8, control: 12, card: 16, sheet: 20 };
export const SPACING = { tiny: 4, small: 8, gap: 12, gutter: 16, section: 24 };
export const SIZES = { touchTarget: 48, input: 50, primaryButton: 58, tabBar: 65, dialogWidth: 480, contentWidth: 800 };
/** The longest interval between the two taps of a double tap. */
export const DOUBLE_TAP_MS = 600;

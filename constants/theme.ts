import { Platform, type TextStyle } from 'react-native';

export const gap = { xxs: 4, xs: 8, s: 12, m: 16, l: 20, xl: 24, xxl: 32 } as const;

export const corner = {
  badge: 6,
  control: 8,
  card: 10,
  dialog: 12,
  sheet: 14,
  round: 999,
} as const;

/** The smallest side of anything that can be pressed. */
export const TOUCH_SIZE = 44;

/** Pages stop growing here, so that rows stay readable on a tablet. */
export const PAGE_WIDTH = 720;

export const textStyles = {
  display: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  control: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  tag: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** The ring gives an edge in the dark appearance, where a shadow cannot. */
export const floating = {
  boxShadow: '0 0 0 1px rgba(140, 148, 158, 0.28), 0 2px 8px rgba(0, 0, 0, 0.1)',
} as const;

/** SVG text on the web would otherwise be set in a serif. */
export const MAP_FONT = Platform.select({
  web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

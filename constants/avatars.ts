import type { AvatarColor } from '@/types/records';

/** The same in light and dark. Each fill has a contrast of 4.5 or more with `AVATAR_INK`. */
export const AVATARS: Record<AvatarColor, { label: string; fill: string }> = {
  orange: { label: 'Orange', fill: '#C4470A' },
  teal: { label: 'Teal', fill: '#0B7285' },
  blue: { label: 'Blue', fill: '#1864AB' },
  purple: { label: 'Purple', fill: '#6741D9' },
  pink: { label: 'Pink', fill: '#C2255C' },
  green: { label: 'Green', fill: '#2E7D32' },
  brown: { label: 'Brown', fill: '#85562F' },
  gray: { label: 'Gray', fill: '#5C6773' },
};

export const AVATAR_INK = '#FFFFFF';

export const AVATAR_COLORS = Object.keys(AVATARS) as AvatarColor[];

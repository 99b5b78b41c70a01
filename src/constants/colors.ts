export const colors = {
  navy: '#1f3a89',
  gold: '#f1c74b',
  band: '#e6ecfd',
  edge: '#c4d4ff',
  divider: '#e3eaf2',
  page: '#fafafd',
  outline: '#8a93a3',
  ink: '#0e172b',
  muted: '#545e64',
  ticked: '#fdf7e4',
  done: '#006b2c',
  mint: '#dcfce7',
  danger: '#c4161c',
  blush: '#fff1f1',
  white: '#ffffff',
  scrim: '#0e172b99',
} as const;

export type ColorName = keyof typeof colors;

export const colors = {
  background: '#0D1226',
  black: '#000000',
  text: '#E9E4DA',
  mutedText: '#A9B4C4',
  accent: '#FFB86B',
  accentTrack: '#C9822F',
  onAccent: '#1A1408',
  danger: '#FF9C8F',
  chart: '#5E8AA8',
  sheet: '#1E2746',
  errorNotice: '#2E2B3A',
  surface: 'rgba(255, 255, 255, 0.08)',
  outline: 'rgba(255, 255, 255, 0.35)',
  divider: 'rgba(255, 255, 255, 0.12)',
  track: 'rgba(255, 255, 255, 0.22)',
  accentSurface: 'rgba(255, 184, 107, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const gradients = {
  screen: {
    colors: [colors.background, '#0B2236', '#06343F'],
    locations: [0, 0.58, 1],
  },
  sheet: {colors: [colors.sheet, '#113D56', '#045466']},
};

export const fonts = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
};

export const sizes = {
  touchTarget: 48,
  pillHeight: 56,
  pillRadius: 33,
  sheetRadius: 37,
  noticeRadius: 18,
  icon: 20,
  border: 2,
};

export const spacing = {xs: 4, s: 8, m: 12, l: 20, xl: 32};

// Every color, size and timing of the interface. LOOK.md gives the reasons.

export const color = {
  primary: '#0B6DC3',
  deep: '#035DA8',
  tint: '#67ACE9',
  primaryWash: '#EEF5FD',
  night: '#04101F',

  page: '#FFFFFF',
  surface: '#F9FAFB',
  surfaceStrong: '#F3F4F6',
  border: '#E5E7EB',
  borderStrong: '#858C99',
  scrim: 'rgba(17, 24, 39, 0.55)',
  overlay: 'rgba(17, 24, 39, 0.78)',
  glass: 'rgba(255, 255, 255, 0.12)',
  glassBorder: 'rgba(255, 255, 255, 0.28)',
  clear: 'transparent',

  text: '#111827',
  textMuted: '#6B7280',
  // The muted gray falls below 4.5:1 on anything darker than `surface`.
  textOnWash: '#4B5563',
  onDark: '#FFFFFF',
  onDarkMuted: '#E3EEFA',

  success: '#15703A',
  successWash: '#ECFAF0',
  warning: '#92400E',
  warningWash: '#FEF6E4',
  danger: '#B91C1C',
  dangerWash: '#FEF2F2',
};

export const TONES = {
  neutral: { ink: color.textOnWash, wash: color.surfaceStrong },
  info: { ink: color.deep, wash: color.primaryWash },
  success: { ink: color.success, wash: color.successWash },
  warning: { ink: color.warning, wash: color.warningWash },
  danger: { ink: color.danger, wash: color.dangerWash },
};

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, section: 32 };

export const radius = { badge: 6, tile: 9, card: 12, sheet: 20, panel: 28, round: 999 };

export const size = { target: 44, bar: 56, iconTile: 32, column: 480 };

export const font = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  bold: 'Geist_700Bold',
};

export const type = {
  hero: { fontFamily: font.bold, fontSize: 48, lineHeight: 54, letterSpacing: -1.5 },
  display: { fontFamily: font.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  title: { fontFamily: font.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  headline: { fontFamily: font.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  section: {
    fontFamily: font.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: font.medium, fontSize: 10, lineHeight: 14 },
};

export const motion = { quick: 150, normal: 250, slow: 400, pressedScale: 0.98 };

export const shadow = { raised: '0 1px 4px rgba(17, 24, 39, 0.18)' };

const light = {
  bg: '#F6F3EC',
  surface: '#FFFFFF',
  sunken: '#ECE8DE',
  line: '#E2DDD1',
  control: '#827D71',
  text: '#1D2421',
  muted: '#565D58',
  accent: '#174A40',
  accentSoft: '#E3EDE7',
  onAccent: '#FFFFFF',
  hero: '#174A40',
  onHero: '#FFFFFF',
  onHeroMuted: '#C5DBD2',
  warn: '#7D4A00',
  warnSoft: '#FBEED3',
  danger: '#A52F23',
  dangerSoft: '#FBE8E4',
  // The kinds' colors fill slices, swatches and icons, never text.
  property: '#234996',
  investment: '#BF8420',
  bank: '#5098CB',
  insurance: '#9C2A3F',
  other: '#857B96',
  cash: '#2C7862',
  liability: '#565D58',
};

export type Color = keyof typeof light;

const dark: Record<Color, string> = {
  bg: '#121614',
  surface: '#1C221F',
  sunken: '#272E2A',
  line: '#323A36',
  control: '#7F8983',
  text: '#F1EEE6',
  muted: '#AEB6B0',
  accent: '#94D1BB',
  accentSoft: '#1F3730',
  onAccent: '#0D2620',
  hero: '#1B3D35',
  onHero: '#F1EEE6',
  onHeroMuted: '#B9D2C8',
  warn: '#F2C572',
  warnSoft: '#2C2719',
  danger: '#F5A398',
  dangerSoft: '#3D211D',
  property: '#5E83D7',
  investment: '#E5AE45',
  bank: '#A1D0F1',
  insurance: '#A95072',
  other: '#DEDFD9',
  cash: '#48BE8A',
  liability: '#AEB6B0',
};

export const palettes = { light, dark };

/** A text color, and the soft fill that it is legible on. */
export const tones = {
  accent: { ink: 'accent', fill: 'accentSoft' },
  warn: { ink: 'warn', fill: 'warnSoft' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
  neutral: { ink: 'muted', fill: 'sunken' },
} as const;
export type Tone = keyof typeof tones;

export const typeScale = {
  figure: { fontSize: 40, lineHeight: 46, fontWeight: '500' },
  title: { fontSize: 30, lineHeight: 36, fontWeight: '600' },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  row: { fontSize: 17, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 17, lineHeight: 25, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 16, fontWeight: '500' },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 16, full: 999 } as const;
export const size = {
  touch: 44,
  control: 52,
  rail: 104,
  listPane: 400,
  form: 560,
  reading: 720,
  page: 1200,
} as const;
export const breakpoints = { rail: 700, twoPanes: 960 } as const;

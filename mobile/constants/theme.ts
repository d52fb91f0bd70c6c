const light = {
  page: '#F5F5F5',
  card: '#FFFFFF',
  field: '#FFFFFF',
  hairline: '#E1E1E6',
  scrim: 'rgba(18, 18, 20, 0.5)',
  text: '#1A1A1A',
  quiet: '#666666',
  /** Markers, icons and active marks. Too light to carry text on white. */
  mark: '#1FA2DF',
  onMark: '#0A1A22',
  accent: '#0B72A5',
  onAccent: '#FFFFFF',
  accentTint: '#E8F5FC',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  success: '#1B7340',
  successTint: '#E5F5EB',
  warning: '#8A5200',
  warningTint: '#FFF3DC',
  violet: '#6340B8',
  violetTint: '#F0EBFB',
  quietTint: '#EDEDF0',
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#121214',
  card: '#202024',
  field: '#29292E',
  hairline: '#323238',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#FFFFFF',
  quiet: '#A8A8B3',
  mark: '#1FA2DF',
  onMark: '#0A1A22',
  accent: '#1FA2DF',
  onAccent: '#0A1A22',
  accentTint: '#132933',
  danger: '#FF6B6B',
  dangerTint: '#3A1D1F',
  success: '#5FD18B',
  successTint: '#16301F',
  warning: '#F5B84F',
  warningTint: '#352A14',
  violet: '#B9A2F5',
  violetTint: '#2A2340',
  quietTint: '#2E2E34',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** A colour that carries text, and has a tint to stand on. */
export type Tone = 'accent' | 'danger' | 'success' | 'warning' | 'violet' | 'quiet';

export const fonts = { regular: 'Manrope-Regular', medium: 'Manrope-Medium', bold: 'Manrope-Bold' } as const;

export const sizes = {
  gutter: 16,
  touch: 44,
  field: 48,
  radius: 12,
  pill: 24,
  topBar: 70,
  wideFrom: 768,
  page: 1200,
  column: 760,
  authCard: 480,
} as const;

/** The ground that markers stand on. */
export const mapPalettes = {
  light: {
    outside: '#ECECEE',
    land: '#E0EDD8',
    town: '#F2EFE9',
    water: '#A9D3EC',
    road: '#FFFFFF',
    motorway: '#F0CF96',
    border: '#C9CEC4',
    stateBorder: '#98A09A',
    label: '#33363B',
    minorLabel: '#62666D',
    halo: '#F8F9F4',
  },
  dark: {
    outside: '#0E0E10',
    land: '#141A18',
    town: '#1D1E22',
    water: '#17394D',
    road: '#2F3137',
    motorway: '#4D4434',
    border: '#2E3236',
    stateBorder: '#62666D',
    label: '#D2D3D9',
    minorLabel: '#9C9EA8',
    halo: '#17191A',
  },
};

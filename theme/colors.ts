const LIGHT_COLORS = {
  background: '#FAFCF8',
  panel: '#EDF2E9',
  card: '#FFFFFF',
  text: '#172018',
  textSecondary: '#525E54',
  outline: '#79867A',
  divider: '#DDE5D8',
  primary: '#2D6A28',
  onPrimary: '#FFFFFF',
  primaryTint: '#DFF0D3',
  /** Liquid in drawings. Its contrast is too low for text. */
  accent: '#8CC459',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerTint: '#FCE9E6',
  warning: '#854A00',
  warningTint: '#FDEFD6',
  /** Liquid in a drawing that carries a warning. */
  warningAccent: '#EBA954',
  bodyDiagramFill: '#D3E3C9',
  glassHighlight: 'rgba(255, 255, 255, 0.7)',
  inverseSurface: '#222B23',
  onInverseSurface: '#E7EEE4',
  inversePrimary: '#A5D977',
  pressedOverlay: 'rgba(121, 134, 122, 0.2)',
  scrim: 'rgba(0, 0, 0, 0.48)',
  shadow: 'rgba(23, 32, 24, 0.2)',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#0E130F',
  panel: '#171E18',
  card: '#222B23',
  text: '#E7EEE4',
  textSecondary: '#A8B4A7',
  outline: '#7C897C',
  divider: '#323D33',
  primary: '#A5D977',
  onPrimary: '#13260A',
  primaryTint: '#263A1E',
  accent: '#6FA83F',
  danger: '#FF9B8F',
  onDanger: '#0E130F',
  dangerTint: '#3D1F1C',
  warning: '#F5BE6B',
  warningTint: '#382B14',
  warningAccent: '#C98A35',
  bodyDiagramFill: '#364536',
  glassHighlight: 'rgba(255, 255, 255, 0.22)',
  inverseSurface: '#E7EEE4',
  onInverseSurface: '#172018',
  inversePrimary: '#2D6A28',
  pressedOverlay: 'rgba(124, 137, 124, 0.24)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  transparent: 'transparent',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The app icon is the same in both colour schemes. */
export const LOGO_COLORS = { background: '#2D6A28', leadingBlade: '#FFFFFF', blade: '#A5D977' };

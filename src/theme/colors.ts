export const darkColors = {
  background: '#101418',
  surface: '#151C22',
  surfaceVariant: '#1F2932',
  codeBackground: '#0B0F12',
  border: '#26313A',
  borderStrong: '#3C4954',
  outline: '#6B7A86',
  textPrimary: '#F1F5F8',
  textSecondary: '#B8C4CC',
  textTertiary: '#909EA9',
  accent: '#7DD3FC',
  accentContainer: '#15303F',
  onAccent: '#0A1117',
  success: '#62D99B',
  successContainer: '#152923',
  warning: '#F5C451',
  warningContainer: '#2A2619',
  error: '#FA8F8F',
  errorContainer: '#2D1E23',
  syntaxKeyword: '#C4A7FA',
  syntaxString: '#8FDDB0',
  syntaxNumber: '#F5C078',
  syntaxFunction: '#7DD3FC',
  syntaxComment: '#8493A0',
  chart1: '#7DD3FC',
  chart2: '#3B8DBA',
  chart3: '#DCEFF9',
  chart4: '#6B7A86',
  scrim: '#040608A8',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F4F7F9',
  surface: '#FFFFFF',
  surfaceVariant: '#E7EDF2',
  codeBackground: '#FAFCFD',
  border: '#D9E1E7',
  borderStrong: '#BCC8D1',
  outline: '#74838F',
  textPrimary: '#101820',
  textSecondary: '#3E4C58',
  textTertiary: '#566673',
  accent: '#0369A1',
  accentContainer: '#DCF0FB',
  onAccent: '#FFFFFF',
  success: '#12703F',
  successContainer: '#DFF4E8',
  warning: '#835400',
  warningContainer: '#FCF0D2',
  error: '#B42323',
  errorContainer: '#FDE8E8',
  syntaxKeyword: '#6D35C9',
  syntaxString: '#12703F',
  syntaxNumber: '#9A4A06',
  syntaxFunction: '#0369A1',
  syntaxComment: '#5E6D79',
  chart1: '#0369A1',
  chart2: '#2E96CF',
  chart3: '#0B3A55',
  chart4: '#74838F',
  scrim: '#10182066',
};

/** The colours of assets/icon/icon.svg, which are the same in both themes. */
export const logoColors = {
  background: '#101418',
  page: '#7DD3FC',
  foldShadow: '#4FA9D8',
  fold: '#E9F7FE',
};

/** For each status, its text colour and the container colour that goes behind it. */
export const tones = {
  neutral: { foreground: 'textSecondary', container: 'surfaceVariant' },
  accent: { foreground: 'accent', container: 'accentContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
} satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof tones;

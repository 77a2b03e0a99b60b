export type Tone = 'neutral' | 'brand' | 'success' | 'info' | 'warning' | 'danger';

export type Theme = {
  readonly isDark: boolean;
  readonly colors: {
    readonly background: string;
    readonly surface: string;
    readonly fill: string;
    readonly input: string;
    readonly bar: string;
    readonly glass: string;
    readonly text: string;
    readonly secondaryText: string;
    readonly border: string;
    readonly buttonBorder: string;
    readonly strongBorder: string;
    readonly primary: string;
    readonly onPrimary: string;
    readonly progress: string;
    readonly backdrop: string;
  };
  /** Each `foreground` has a contrast of at least 5:1 on its `tint`. */
  readonly tones: Readonly<Record<Tone, { readonly foreground: string; readonly tint: string }>>;
  /** Values for the `boxShadow` style. */
  readonly shadows: { readonly card: string | undefined; readonly floating: string };
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#F1F2F4',
    surface: '#FFFFFF',
    fill: '#E7E8EC',
    input: '#FFFFFF',
    bar: '#FDFDFD',
    glass: 'rgba(255, 255, 255, 0.94)',
    text: '#18181B',
    secondaryText: '#5F5F69',
    border: 'rgba(24, 24, 27, 0.08)',
    buttonBorder: 'rgba(24, 24, 27, 0.15)',
    strongBorder: 'rgba(24, 24, 27, 0.26)',
    primary: '#18181B',
    onPrimary: '#FFFFFF',
    progress: '#0AA6BE',
    backdrop: 'rgba(12, 13, 15, 0.55)',
  },
  tones: {
    neutral: { foreground: '#5F5F69', tint: '#E7E8EC' },
    brand: { foreground: '#06707F', tint: '#DDF4F7' },
    success: { foreground: '#166534', tint: '#DCFCE7' },
    info: { foreground: '#1D4ED8', tint: '#DBEAFE' },
    warning: { foreground: '#92400E', tint: '#FEF3C7' },
    danger: { foreground: '#B91C1C', tint: '#FEE2E2' },
  },
  shadows: {
    card: '0 1px 2px rgba(24, 24, 27, 0.05), 0 10px 26px rgba(24, 24, 27, 0.06)',
    floating: '0 2px 6px rgba(24, 24, 27, 0.06), 0 12px 32px rgba(24, 24, 27, 0.14)',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#0C0D0F',
    surface: '#1A1B1F',
    fill: '#26272C',
    input: '#26272C',
    bar: '#1A1B1F',
    glass: 'rgba(36, 37, 42, 0.95)',
    text: '#F4F4F5',
    secondaryText: '#A1A1AA',
    border: 'rgba(255, 255, 255, 0.09)',
    buttonBorder: 'rgba(255, 255, 255, 0.2)',
    strongBorder: 'rgba(255, 255, 255, 0.3)',
    primary: '#F4F4F5',
    onPrimary: '#18181B',
    progress: '#4FD8EA',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    neutral: { foreground: '#A1A1AA', tint: '#26272C' },
    brand: { foreground: '#4FD8EA', tint: '#0B3038' },
    success: { foreground: '#86EFAC', tint: '#12301D' },
    info: { foreground: '#93C5FD', tint: '#16264A' },
    warning: { foreground: '#FCD34D', tint: '#3A2A0A' },
    danger: { foreground: '#FCA5A5', tint: '#3F1416' },
  },
  shadows: { card: undefined, floating: '0 12px 32px rgba(0, 0, 0, 0.5)' },
};

/** Colours that are the same in both themes: on the brand band, a photo or the camera. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  glow: '#065A69',
  viewfinder: '#00D0E8',
  lightScrim: 'rgba(0, 0, 0, 0.24)',
  scrim: 'rgba(12, 13, 15, 0.66)',
  clearScrim: 'rgba(12, 13, 15, 0)',
  transparent: 'transparent',
} as const;

export const GRADIENTS = {
  band: { colors: ['#044B59', '#067A90', '#0AA6BE'], locations: [0, 0.62, 1] },
  scan: { colors: ['#067A90', '#0AA6BE'] },
  logo: { colors: ['#067A90', '#00CFE8'] },
} as const;

/** Every text pair has a contrast of 4.5:1 or more. `accent` is for marks, never for text. */

export type Tone = 'blue' | 'amber' | 'teal' | 'purple' | 'orange' | 'green' | 'red' | 'gray';

const sharedColors = {
  accent: '#F97316',
  badge: '#C2410C',
  danger: '#B91C1C',
  brand: '#2D3E8A',
  brandLight: '#A5B4FC',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C7CDEB',
  headerControl: 'rgba(255, 255, 255, 0.12)',
};

const lightColors = {
  ...sharedColors,
  header: '#151D4F',
  headerEnd: '#1E2B6B',
  primary: '#1E2B6B',
  onPrimary: '#FFFFFF',
  accentText: '#C2410C',
  background: '#F7F8FC',
  surface: '#FFFFFF',
  inputBackground: '#EEF0F7',
  border: '#E5E7EB',
  chartBar: '#C3CAEB',
  textBody: '#111827',
  textSubtitle: '#4B5563',
  textCaption: '#5F6B80',
  backdrop: 'rgba(11, 16, 35, 0.55)',
  sheet: '#F7F8FC',
  skeleton: '#E8EBF5',
  toast: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;

export type Palette = Record<ColorName, string> & {
  tones: Record<Tone, { text: string; tint: string }>;
};

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    ...lightColors,
    tones: {
      blue: { text: '#1D4ED8', tint: '#EFF6FF' },
      amber: { text: '#92400E', tint: '#FEF3C7' },
      teal: { text: '#0F766E', tint: '#E6FAF6' },
      purple: { text: '#5B21B6', tint: '#F0EEFF' },
      orange: { text: '#C2410C', tint: '#FFF7ED' },
      green: { text: '#15803D', tint: '#F0FDF4' },
      red: { text: '#B91C1C', tint: '#FEF2F2' },
      gray: { text: '#4B5563', tint: '#F3F4F6' },
    },
  },
  dark: {
    ...sharedColors,
    header: '#10163A',
    headerEnd: '#1A2254',
    primary: '#A5B4FC',
    onPrimary: '#10163A',
    accentText: '#FDBA74',
    background: '#0B1023',
    surface: '#161C36',
    inputBackground: '#212948',
    border: '#283052',
    chartBar: '#3B4680',
    textBody: '#F3F4F6',
    textSubtitle: '#C3C9DC',
    textCaption: '#98A1BC',
    backdrop: 'rgba(0, 0, 0, 0.66)',
    sheet: '#0F152C',
    skeleton: '#212948',
    toast: '#283052',
    tones: {
      blue: { text: '#93C5FD', tint: '#172A54' },
      amber: { text: '#FCD34D', tint: '#3A2C0C' },
      teal: { text: '#5EEAD4', tint: '#0D3533' },
      purple: { text: '#C4B5FD', tint: '#2B2158' },
      orange: { text: '#FDBA74', tint: '#40220E' },
      green: { text: '#86EFAC', tint: '#10331F' },
      red: { text: '#FCA5A5', tint: '#41171C' },
      gray: { text: '#C3C9DC', tint: '#252C48' },
    },
  },
};

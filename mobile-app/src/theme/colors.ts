export type ColorScheme = 'dark' | 'light';

export type Tone = 'accent' | 'info' | 'success' | 'warning' | 'danger' | 'neutral';

interface ToneColors {
  fill: string;
  /** Text and icons drawn on `fill`. */
  onFill: string;
  tint: string;
  /** Text and icons drawn on `tint` or on any background. */
  text: string;
  /** Borders and bars, which need a contrast of 3:1 against the backgrounds. */
  stroke: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  background: { page: string; card: string; inset: string; sign: string; scrim: string };
  border: { divider: string; control: string; primaryButton: string };
  text: { primary: string; secondary: string; tertiary: string };
  progress: { fill: string; track: string };
}

// prettier-ignore
const dark: Colors = {
  background: { page: '#0A0C0F', card: '#14171C', inset: '#1D2128', sign: '#FFFFFF', scrim: '#000000B3' },
  border: { divider: '#272C34', control: '#7C8594', primaryButton: '#FFC21A' },
  text: { primary: '#F3F4F6', secondary: '#C9CED6', tertiary: '#9BA3AF' },
  progress: { fill: '#FFC21A', track: '#23282F' },
  accent:  { fill: '#FFC21A', onFill: '#0A0C0F', tint: '#2A2310', text: '#FFC21A', stroke: '#FFC21A' },
  info:    { fill: '#2DD4BF', onFill: '#0A0C0F', tint: '#0F2E2B', text: '#5EEAD4', stroke: '#2DD4BF' },
  success: { fill: '#3DD68C', onFill: '#0A0C0F', tint: '#0F2A1E', text: '#7BE3AE', stroke: '#3DD68C' },
  warning: { fill: '#FF8A3D', onFill: '#0A0C0F', tint: '#33190A', text: '#FFB380', stroke: '#FF8A3D' },
  danger:  { fill: '#FF5A4E', onFill: '#0A0C0F', tint: '#3A1614', text: '#FF8A80', stroke: '#FF5A4E' },
  neutral: { fill: '#9BA3AF', onFill: '#0A0C0F', tint: '#1D2128', text: '#C9CED6', stroke: '#7C8594' },
};

// prettier-ignore
const light: Colors = {
  background: { page: '#EEF0F3', card: '#FFFFFF', inset: '#E3E6EB', sign: '#FFFFFF', scrim: '#0000008C' },
  border: { divider: '#D3D8DF', control: '#7C8594', primaryButton: '#0E1116' },
  text: { primary: '#0E1116', secondary: '#3A4250', tertiary: '#5A6372' },
  progress: { fill: '#B07D00', track: '#DDE1E7' },
  accent:  { fill: '#FFC21A', onFill: '#0E1116', tint: '#FFF3CC', text: '#7A5A00', stroke: '#B07D00' },
  info:    { fill: '#0F766E', onFill: '#FFFFFF', tint: '#D5F3EF', text: '#0B5C55', stroke: '#0F766E' },
  success: { fill: '#15803D', onFill: '#FFFFFF', tint: '#DCFCE7', text: '#166534', stroke: '#15803D' },
  warning: { fill: '#C2410C', onFill: '#FFFFFF', tint: '#FFEDD5', text: '#9A3412', stroke: '#C2410C' },
  danger:  { fill: '#DC2626', onFill: '#FFFFFF', tint: '#FEE2E2', text: '#991B1B', stroke: '#DC2626' },
  neutral: { fill: '#5A6372', onFill: '#FFFFFF', tint: '#E3E6EB', text: '#3A4250', stroke: '#7C8594' },
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark, light };

export type TextColor = keyof Colors['text'] | Tone;

export function getTextColor(colors: Colors, color: TextColor): string {
  if (color === 'primary' || color === 'secondary' || color === 'tertiary') {
    return colors.text[color];
  }
  return colors[color].text;
}

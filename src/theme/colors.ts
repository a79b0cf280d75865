import type { Dimension } from '../domain/dimensions';

/** A color that text or an icon can have, with at least 4.5:1 contrast on every surface. */
export type ForegroundColor = Dimension | 'text' | 'textMuted' | 'accent' | 'danger';
export type Gradient = readonly [string, string];

export interface Colors extends Record<ForegroundColor, string> {
  scheme: 'dark' | 'light';
  background: string;
  surface: string;
  surfaceRaised: string;
  border: string;
  scrim: string;
  ripple: string;
  /** Text and icons on the button gradient. */
  onButton: string;
  heroGradient: Gradient;
  buttonGradient: Gradient;
  /** The share of a foreground color in its tint. */
  tintOpacity: number;
}

const BUTTON_COLORS = { buttonGradient: ['#2BDFF2', '#3BE6A4'], onButton: '#04181B' } as const;

export const DARK_COLORS: Colors = {
  ...BUTTON_COLORS,
  scheme: 'dark',
  background: '#0A0B0D',
  surface: '#17191D',
  surfaceRaised: '#23262C',
  border: '#2A2E35',
  scrim: '#000000B3',
  ripple: '#FFFFFF1F',
  heroGradient: ['#0B2A3A', '#0C2B26'],
  tintOpacity: 0.16,
  text: '#F5F7FA',
  textMuted: '#A0A7B2',
  accent: '#2BDFF2',
  danger: '#FF7A73',
  sleep: '#98A2FF',
  mood: '#FFCB52',
  meal: '#FF9D61',
  activity: '#5BE08A',
  gut: '#3AD6C5',
  substance: '#CDA2FF',
  cycle: '#FF85AD',
  weight: '#66BCFF',
  vitals: '#FF7A73',
};

export const LIGHT_COLORS: Colors = {
  ...BUTTON_COLORS,
  scheme: 'light',
  background: '#F4F6F8',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EDF1',
  border: '#DDE2E8',
  scrim: '#0E121780',
  ripple: '#0E12171A',
  heroGradient: ['#D9F3FA', '#DDF7EA'],
  // At 0.16, several colors fall below 4.5:1 on their own tint.
  tintOpacity: 0.12,
  text: '#0E1217',
  textMuted: '#566070',
  accent: '#00717F',
  danger: '#C4322B',
  sleep: '#4A55D2',
  mood: '#8F6200',
  meal: '#B34A08',
  activity: '#14773B',
  gut: '#08756A',
  substance: '#7C3FCB',
  cycle: '#C02763',
  weight: '#0F68B8',
  vitals: '#C4322B',
};

/** Returns the color blended over `surface`. It is opaque, so its contrast is the same anywhere. */
export function getTint(colors: Colors, color: ForegroundColor): string {
  const channels = [1, 3, 5].map((index) => {
    const foreground = parseInt(colors[color].slice(index, index + 2), 16);
    const background = parseInt(colors.surface.slice(index, index + 2), 16);
    return Math.round(background + (foreground - background) * colors.tintOpacity);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

import type {ClockPhase} from 'rules/clock';
import type {ColorId} from 'rules/types';

export const colors = {
  background: '#000000',
  panel: '#0F1013',
  card: '#17181C',
  cardRaised: '#26282E',
  border: '#2C2F35',
  borderStrong: '#55585F',
  text: '#FFFFFF',
  textSecondary: '#A3A6AE',
  textOnLight: '#111111',
  accent: '#D81B23',
  accentRim: '#FF5B5B',
  subtleRim: 'rgba(255,52,52,0.28)',
  lightRim: 'rgba(255,255,255,0.28)',
  clockPanel: '#0A0B0E',
  darkTab: 'rgba(10,11,14,0.94)',
  shade: 'rgba(0,0,0,0.55)',
  success: '#20E247',
  danger: '#FF6B66',
  caution: '#FFBE2F',
  cautionSurface: '#1E1706',
  cautionRim: '#6B5114',
  report: '#9CC0FF',
  reportSurface: '#060F1F',
  reportRim: '#1C4794',
  yellowCard: '#FFD21F',
  redCard: '#FF2D2D',
  blueCard: '#2F7BFF',
  suspensionTile: '#F5F5F7',
  transparent: 'transparent',
} as const;

export const BACKDROP_OPACITY = 0.7;

export const clockColors: Record<ClockPhase, string> = {
  idle: '#8E9099',
  running: colors.success,
  stopped: '#FF3B36',
};

export interface SurfaceColors {
  fill: string;
  text: string;
}

export const teamColors: Record<ColorId, SurfaceColors> = {
  white: {fill: '#F5F5F7', text: colors.textOnLight},
  black: {fill: '#1B1C21', text: colors.text},
  red: {fill: '#D81B23', text: colors.text},
  orange: {fill: '#FF8A1F', text: colors.textOnLight},
  yellow: {fill: '#FFD21F', text: colors.textOnLight},
  green: {fill: '#0E8439', text: colors.text},
  sky: {fill: '#5CC8FF', text: colors.textOnLight},
  blue: {fill: '#1658E8', text: colors.text},
  purple: {fill: '#7B35D6', text: colors.text},
  pink: {fill: '#FF8FC0', text: colors.textOnLight},
};

export const buttonColors = {
  accent: {fill: colors.accent, text: colors.text, rim: colors.accentRim},
  amber: {fill: '#F2AE14', text: colors.textOnLight, rim: '#FFD166'},
  green: {fill: colors.success, text: colors.textOnLight, rim: '#8BF59F'},
  yellow: {fill: colors.yellowCard, text: colors.textOnLight, rim: '#FFE98A'},
  white: {
    fill: colors.suspensionTile,
    text: colors.textOnLight,
    rim: colors.text,
  },
  neutral: {fill: colors.cardRaised, text: colors.text, rim: '#6A6D75'},
  card: {fill: colors.card, text: colors.text, rim: colors.border},
  outline: {
    fill: colors.transparent,
    text: colors.text,
    rim: colors.borderStrong,
  },
} satisfies Record<string, SurfaceColors & {rim: string}>;

export type ButtonVariant = keyof typeof buttonColors;

/** `hexColor` is #RRGGBB; `opacity` is 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

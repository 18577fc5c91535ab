import { createContext, use } from 'react';

const light = {
  ground: '#F1F8FA',
  surface: '#FFFFFF',
  sunken: '#E6F0F4',
  line: '#DCE7EC',
  outline: '#7C8699',
  text: '#211A3A',
  muted: '#585B72',
  action: '#C0126B',
  onAction: '#FFFFFF',
  scrim: 'rgba(20, 16, 42, 0.6)',
  sun: '#FFEFC7',
  tones: {
    neutral: { ink: '#4B4E66', wash: '#E6F0F4' },
    brand: { ink: '#AD0F60', wash: '#FDE4F0' },
    accent: { ink: '#00666B', wash: '#CDF3F1' },
    success: { ink: '#14692F', wash: '#DBF5E1' },
    warning: { ink: '#7A4A00', wash: '#FFEFC7' },
    danger: { ink: '#B3231B', wash: '#FFE6E2' },
  },
};

const dark: Colors = {
  ground: '#13122A',
  surface: '#201F3D',
  sunken: '#2C2B4F',
  line: '#35345A',
  outline: '#8B8BB0',
  text: '#F4F2FF',
  muted: '#B4B3D1',
  action: '#FF8AC2',
  onAction: '#3A0020',
  scrim: 'rgba(0, 0, 0, 0.7)',
  sun: 'rgba(255, 255, 255, 0.12)',
  tones: {
    neutral: { ink: '#C9C8E2', wash: '#2C2B4F' },
    brand: { ink: '#FF9CCB', wash: '#4A1838' },
    accent: { ink: '#6FE3DC', wash: '#0F3C45' },
    success: { ink: '#8BE3A4', wash: '#153B28' },
    warning: { ink: '#FFD37A', wash: '#423010' },
    danger: { ink: '#FFABA1', wash: '#4E1D1E' },
  },
};

export type Colors = typeof light;
export type Tone = keyof Colors['tones'];
export const palettes = { light, dark };

/** Kite paper and the video stage look the same by day and by night. */
export const paper = {
  magenta: '#E0217F',
  turquoise: '#17BEBB',
  marigold: '#FFB81F',
  white: '#FFFFFF',
  night: '#0D0C1D',
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;

export const radius = { field: 14, tile: 16, card: 24, pill: 999 };

export const type = {
  display: { fontSize: 44, lineHeight: 52, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  reading: { fontSize: 18, lineHeight: 27, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const;

export const TOUCH_TARGET = 48;
export const WIDE_FROM = 900;

export const ThemeContext = createContext({ colors: light, wide: false });

export const useColors = () => use(ThemeContext).colors;

/** Whether there is room for a sidebar, tables and two columns. */
export const useWide = () => use(ThemeContext).wide;

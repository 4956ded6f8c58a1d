export type Tone = 'primary' | 'amber' | 'green' | 'blue' | 'plum' | 'red' | 'neutral';

const BRAND_COLORS = {
  brand: '#1F1670',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#DAD6FF',
  highlight: '#FFC570',
  viewerBackground: '#0A0918',
  scrim: '#0A091899',
  shadow: '#17152E2E',
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  background: '#F6F5FB',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  text: '#17152E',
  outline: '#E5E3F0',
  onAccent: '#FFFFFF',
  primary: '#4030C8',
  primaryContainer: '#ECEAFD',
  amber: '#94520A',
  amberContainer: '#FFF1D9',
  green: '#0B7254',
  greenContainer: '#DCF5EB',
  blue: '#0F62B0',
  blueContainer: '#E0EFFD',
  plum: '#93308A',
  plumContainer: '#FAE6F7',
  red: '#B8263B',
  redContainer: '#FDE7EA',
  neutral: '#625F7A',
  neutralContainer: '#EFEDF7',
  secondaryBar: '#8B88A3',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...BRAND_COLORS,
  background: '#100F1E',
  surface: '#1B1A2E',
  raisedSurface: '#3A3759',
  text: '#F1F0FA',
  outline: '#2E2C47',
  onAccent: '#1A1260',
  primary: '#B3AAFF',
  primaryContainer: '#2B2660',
  amber: '#FFC570',
  amberContainer: '#3D2D12',
  green: '#6BDDB5',
  greenContainer: '#12372C',
  blue: '#8CC4FF',
  blueContainer: '#14304D',
  plum: '#F0A6E8',
  plumContainer: '#3F1C3C',
  red: '#FF9AA6',
  redContainer: '#461A22',
  neutral: '#A7A4C0',
  neutralContainer: '#26243D',
  secondaryBar: '#726F90',
};

export const BOARD_COLORS = {
  black: '#000000',
  text: '#FFFFFF',
  secondaryText: 'rgba(255, 255, 255, 0.74)',
  textOnLight: '#1A2639',
  border: 'rgba(255, 255, 255, 0.1)',
  divider: 'rgba(255, 255, 255, 0.12)',
  subtleFill: 'rgba(255, 255, 255, 0.07)',
  fill: 'rgba(255, 255, 255, 0.14)',
  sheet: 'rgba(11, 17, 34, 0.89)',
  transparentBacking: 'rgba(11, 17, 34, 0)',
  accent: '#8FD3FF',
  alert: '#FF9F2E',
  textOnAlert: '#231200',
  overdue: '#FF8466',
  lit: '#FFD35A',
  powered: '#5FD68B',
  live: '#FF453A',
  nightText: '#B0764A',
  nightAlert: '#C27820',
  logoAccent: '#F09A2E',
} as const;

export const WEATHER_COLORS = {
  sun: '#FFD35A',
  moon: '#E6EDFF',
  cloud: '#F3F7FB',
  rainCloud: '#D5DFEA',
  stormCloud: '#AFBCCB',
  water: '#6EC6FF',
  ice: '#FFFFFF',
} as const;

export const SCENERY_COLORS = {
  zenith: '#0B1939',
  sky: '#293F6C',
  haze: '#8D6170',
  horizon: '#B38661',
  sun: '#E0C79C',
  farRidge: '#303861',
  middleRidge: '#1B244A',
  nearRidge: '#0E1430',
} as const;

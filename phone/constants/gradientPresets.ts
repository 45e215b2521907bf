import { DEFAULT_GRADIENT_STOPS, type GradientStop } from '@mantel/common/board/wallpaper';

export function createGradientStops(...colors: string[]): GradientStop[] {
  return colors.map((color, index) => ({ color, position: index / (colors.length - 1) }));
}

export const GRADIENT_PRESETS = [
  { name: 'Dusk', gradientStops: DEFAULT_GRADIENT_STOPS, angleDeg: 180 },
  {
    name: 'Ocean',
    gradientStops: createGradientStops('#04243F', '#0B6A8F', '#46C2C0'),
    angleDeg: 160,
  },
  {
    name: 'Forest',
    gradientStops: createGradientStops('#0B2620', '#1F5C45', '#93B874'),
    angleDeg: 170,
  },
  {
    name: 'Aurora',
    gradientStops: createGradientStops('#1A1147', '#3F3C9E', '#2FBF9B'),
    angleDeg: 135,
  },
  {
    name: 'Ember',
    gradientStops: createGradientStops('#2A0F24', '#8A2D45', '#E58B6B'),
    angleDeg: 180,
  },
  {
    name: 'Orchid',
    gradientStops: createGradientStops('#251247', '#74399B', '#E08AC2'),
    angleDeg: 150,
  },
  {
    name: 'Slate',
    gradientStops: createGradientStops('#1B242E', '#4C5D6B', '#9DB4C2'),
    angleDeg: 180,
  },
  {
    name: 'Midnight',
    gradientStops: createGradientStops('#03050C', '#0C1633', '#1C2F63'),
    angleDeg: 180,
  },
];

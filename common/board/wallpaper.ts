import { z } from 'zod/v3';
import { hexColorSchema } from './fieldSchemas';

export const MAX_DIM = 0.8;
export const MAX_BLUR_PX = 40;
export const MAX_ANGLE_DEG = 359;
export const MAX_PHOTO_BYTES = 700_000;
const MAX_GRADIENT_STOP_COUNT = 8;

const gradientStopSchema = z.object({ color: hexColorSchema, position: z.number().min(0).max(1) });

export type GradientStop = z.infer<typeof gradientStopSchema>;

export const DEFAULT_GRADIENT_STOPS: GradientStop[] = [
  { color: '#0F2452', position: 0 },
  { color: '#3B5A9A', position: 0.5 },
  { color: '#C98AA0', position: 1 },
];

export const wallpaperSchema = z.object({
  kind: z.enum(['photo', 'gradient']).catch('gradient'),
  photoAssetRef: z.string().optional().catch(undefined),
  gradientStops: z
    .array(gradientStopSchema)
    .min(2)
    .max(MAX_GRADIENT_STOP_COUNT)
    .catch(DEFAULT_GRADIENT_STOPS),
  /** Clockwise from up, as in CSS: 180 runs from top to bottom. */
  angleDeg: z.number().int().min(0).max(MAX_ANGLE_DEG).catch(180),
  dim: z.number().min(0).max(MAX_DIM).catch(0.3),
  /** The Gaussian standard deviation on a board that is 1920 px wide. */
  blurPx: z.number().int().min(0).max(MAX_BLUR_PX).catch(0),
});

export type Wallpaper = z.infer<typeof wallpaperSchema>;

/** The `wallpaper` document. */
export const wallpaperPhotoSchema = z.object({ photoAssetRef: z.string(), jpegBase64: z.string() });

export type WallpaperPhoto = z.infer<typeof wallpaperPhotoSchema>;

export function getPhotoSource({ jpegBase64 }: WallpaperPhoto): { uri: string } {
  return { uri: `data:image/jpeg;base64,${jpegBase64}` };
}

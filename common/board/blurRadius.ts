import { BOARD_WIDTH } from '../constants/boardMetrics';

const MAX_ANDROID_BLUR_RADIUS = 25;

export interface BlurGeometry {
  /** The Gaussian standard deviation on a board that is 1920 px wide. */
  blurPx: number;
  /** The width of the photo, in pixels. */
  imageWidth: number;
  /** The width at which the photo is drawn, in layout units. */
  viewWidth: number;
}

/** Returns expo-image's `blurRadius`, whose unit differs between platforms. */
export type BlurRadiusConverter = (geometry: BlurGeometry) => number;

function getImageSigma({ blurPx, imageWidth }: BlurGeometry): number {
  return (blurPx * imageWidth) / BOARD_WIDTH;
}

/** On iOS and tvOS, the standard deviation is half the radius, in pixels of the photo. */
export function convertAppleBlurRadius(geometry: BlurGeometry): number {
  return 2 * getImageSigma(geometry);
}

/** On Android, the radius is an integer and the standard deviation is 1.6 × radius + 2.4. */
export function convertAndroidBlurRadius(geometry: BlurGeometry): number {
  const sigma = getImageSigma(geometry);
  if (sigma < 2) return 0;
  return Math.min(MAX_ANDROID_BLUR_RADIUS, Math.max(1, Math.round((sigma - 2.4) / 1.6)));
}

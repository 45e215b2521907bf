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

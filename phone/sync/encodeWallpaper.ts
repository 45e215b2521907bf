import { MAX_PHOTO_BYTES } from '@mantel/common/board/wallpaper';
import { BOARD_ASPECT_RATIO } from '@mantel/common/constants/boardMetrics';

const WIDTHS = [1920, 1440, 1080, 720];
const JPEG_QUALITIES = [0.85, 0.7, 0.5];

interface Size {
  width: number;
  height: number;
}

export interface CropRectangle extends Size {
  originX: number;
  originY: number;
}

/** Upright pixels, without the file's metadata. */
export interface DecodedImage extends Size {
  cropAndResize(crop: CropRectangle, width: number): Promise<DecodedImage>;
  /** Returns base64. */
  encodeJpeg(quality: number): Promise<string>;
  releaseMemory(): void;
}

export type ImageDecoder = (uri: string) => Promise<DecodedImage>;

/** Returns the largest centred 16:9 rectangle in an image of `size`. */
export function getCropRectangle(size: Size): CropRectangle {
  const width = Math.min(size.width, Math.round(size.height * BOARD_ASPECT_RATIO));
  const height = Math.min(size.height, Math.round(size.width / BOARD_ASPECT_RATIO));
  return {
    originX: Math.floor((size.width - width) / 2),
    originY: Math.floor((size.height - height) / 2),
    width,
    height,
  };
}

/** Returns the best base64 JPEG of the photo at `uri` that fits: quality falls first, then width. */
export async function encodeWallpaper(
  decodeImage: ImageDecoder,
  uri: string,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const original = await decodeImage(uri);
  const images = [original];
  const crop = getCropRectangle(original);
  let attemptCount = 0;
  try {
    for (const maxWidth of WIDTHS) {
      const image = await original.cropAndResize(crop, Math.min(maxWidth, crop.width));
      images.push(image);
      for (const quality of JPEG_QUALITIES) {
        attemptCount += 1;
        // The number of attempts is not known in advance, so the fraction only approaches 1.
        onProgress(attemptCount / (attemptCount + 1));
        const base64 = await image.encodeJpeg(quality);
        if ((base64.length * 3) / 4 <= MAX_PHOTO_BYTES) return base64;
      }
    }
  } finally {
    images.forEach((image) => image.releaseMemory());
  }
  throw new RangeError(`The JPEG exceeds ${MAX_PHOTO_BYTES} bytes after ${attemptCount} attempts`);
}

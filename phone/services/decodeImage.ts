import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import type { DecodedImage } from '../sync/encodeWallpaper';

async function renderImage(context: ImageManipulatorContext): Promise<DecodedImage> {
  const image = await context.renderAsync().finally(() => context.release());
  return {
    width: image.width,
    height: image.height,
    cropAndResize: (crop, width) =>
      renderImage(ImageManipulator.manipulate(image).crop(crop).resize({ width })),
    async encodeJpeg(quality) {
      const { base64 } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
        base64: true,
      });
      if (!base64) throw new Error(`saveAsync returned no base64 for quality ${quality}`);
      return base64;
    },
    releaseMemory: () => image.release(),
  };
}

export function decodeImage(uri: string): Promise<DecodedImage> {
  return renderImage(ImageManipulator.manipulate(uri));
}

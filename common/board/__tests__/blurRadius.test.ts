import { convertAndroidBlurRadius, convertAppleBlurRadius } from '../blurRadius';

describe.each([1920, 358])('in a view of width %d', (viewWidth) => {
  it.each([
    [0, 1920, 0],
    [20, 1920, 40],
    [20, 960, 20],
  ])(
    'converts a blur of %d px on a photo of width %d to radius %d on Apple platforms',
    (blurPx, imageWidth, expected) => {
      expect(convertAppleBlurRadius({ blurPx, imageWidth, viewWidth })).toBe(expected);
    },
  );

  it.each([
    [1, 1920, 0],
    [2, 1920, 1],
    [20, 1920, 11],
    [20, 960, 5],
    [40, 3840, 25],
  ])(
    'converts a blur of %d px on a photo of width %d to radius %d on Android',
    (blurPx, imageWidth, expected) => {
      expect(convertAndroidBlurRadius({ blurPx, imageWidth, viewWidth })).toBe(expected);
    },
  );
});

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createFakePhotoLibrary } from '@mantel/dev-common/fakePhotoLibrary';
import type { DecodedImage } from '@/sync/encodeWallpaper';
import { advanceTime, pressButton } from '../../tests/support/renderRoutes';
import { layOutPreview, renderSection } from './renderPhone';

const IMAGE: DecodedImage = {
  width: 4032,
  height: 3024,
  cropAndResize: async () => IMAGE,
  encodeJpeg: async () => 'BBBB',
  releaseMemory: () => undefined,
};

const photoLibrary = createFakePhotoLibrary(async () => 'file:///photo.heic');

function moveSlider(label: string, value: number): void {
  fireEvent(screen.getByLabelText(label), 'slidingComplete', value);
}

it('dims the preview with the slider, without its float error', async () => {
  await renderSection('Wallpaper');

  moveSlider('Dim', 80.000001);

  expect(within(layOutPreview()).getByTestId('wallpaper-dim')).toHaveStyle({ opacity: 0.8 });
});

it('blurs the preview and the sample strip with the slider', async () => {
  await renderSection('Wallpaper');
  layOutPreview();

  moveSlider('Blur', 20);

  expect(screen.getAllByTestId('wallpaper-photo').map(({ props }) => props.blurRadius)).toEqual([
    40, 40,
  ]);
});

describe('a gradient', () => {
  it('has 8 presets', async () => {
    await renderSection('Wallpaper', 'gradient');

    expect(within(screen.getByLabelText('Presets')).getAllByRole('radio')).toHaveLength(8);
  });

  it('replaces a photo with a preset', async () => {
    const { getConfig } = await renderSection('Wallpaper');

    await pressButton('Gradient', 'radio');
    await pressButton('Aurora', 'radio');

    expect(getConfig()?.wallpaper).toMatchObject({ kind: 'gradient', angleDeg: 135 });
  });

  it('takes a custom colour from the picker', async () => {
    const { getConfig } = await renderSection('Wallpaper', 'gradient');
    await pressButton(/^End colour/);

    fireEvent(await screen.findByLabelText('Hue'), 'valueChange', 120);
    await pressButton('Use this colour');

    expect(getConfig()?.wallpaper.gradientStops).toEqual([
      { color: '#0F2452', position: 0 },
      { color: '#8BC98B', position: 1 },
    ]);
  });
});

describe('a photo', () => {
  it('is published after it is picked', async () => {
    const { cloud } = await renderSection('Wallpaper', 'gradient', {
      photoLibrary,
      decodeImage: async () => IMAGE,
    });

    await pressButton('Photo', 'radio');
    await pressButton('Choose photo');

    await waitFor(async () => expect((await cloud.fetchPhoto())?.jpegBase64).toBe('BBBB'));
  });

  it('shows progress while it is prepared', async () => {
    await renderSection('Wallpaper', 'board', {
      photoLibrary,
      decodeImage: () => new Promise(() => undefined),
    });

    await pressButton('Change photo');

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  it('changes nothing when the pick is cancelled', async () => {
    const { phone, getConfig } = await renderSection('Wallpaper', 'gradient');
    const expected = getConfig();

    await pressButton('Photo', 'radio');
    await pressButton('Choose photo');
    await advanceTime(100);

    expect(phone.getSettings()).toMatchObject({ config: expected, photo: null });
  });

  it('keeps the old wallpaper and says so when the image is unreadable', async () => {
    const { getConfig } = await renderSection('Wallpaper', 'board', { photoLibrary });

    await pressButton('Change photo');

    expect(await screen.findByText(/That picture could not be read/)).toBeVisible();
    expect(getConfig()?.wallpaper.photoAssetRef).toBe('dusk');
  });
});

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { player, playerEvents } from '../../tests/support/expoVideoMock';
import { advanceMinutes, advanceTime, pressButton } from '../../tests/support/renderRoutes';
import { getPanel, pressRemoteKey, renderTv } from './renderTv';

function listPorchStills() {
  return within(screen.getByRole('button', { name: 'Front Porch camera' })).queryAllByTestId(
    'camera-still',
  );
}

function finishNewestStill(eventName: 'load' | 'error'): void {
  listPorchStills()
    .slice(-1)
    .forEach((still) => fireEvent(still, eventName, { nativeEvent: {} }));
}

describe('a still', () => {
  it('is not cached', async () => {
    await renderTv();

    expect(listPorchStills()[0]).toHaveProp('cachePolicy', 'none');
  });

  it('stays under the next one, requested after 10 s, until that has loaded', async () => {
    await renderTv();
    finishNewestStill('load');

    await advanceTime(10_000);
    expect(listPorchStills()).toHaveLength(2);

    finishNewestStill('load');
    expect(listPorchStills()).toHaveLength(1);
  });

  it('shows its age after 30 s', async () => {
    await renderTv();
    finishNewestStill('load');

    await advanceTime(30_000);

    expect(screen.getByText('30 s ago')).toBeVisible();
  });

  it('reads "No response" when it fails to load', async () => {
    await renderTv();

    finishNewestStill('error');

    expect(getPanel('cameras').getByText('No response')).toBeVisible();
  });

  it('is not requested while the board is covered', async () => {
    const { tv } = await renderTv();
    await pressButton('Status');
    const getStillUrl = jest.spyOn(tv.getSession().home.homeHub, 'getStillUrl');

    await advanceTime(30_000);

    expect(getStillUrl).not.toHaveBeenCalled();
  });
});

describe('live video', () => {
  async function openLiveCamera() {
    const rendered = await renderTv();
    const tile = screen.getByRole('button', { name: 'Garden camera' });
    fireEvent(tile, 'focus');
    fireEvent.press(tile);
    await advanceTime(0);
    await screen.findByTestId('live-video');
    return rendered;
  }

  function setPlayerStatus(status: string): void {
    act(() => void playerEvents.emit('statusChange', { status }));
  }

  it('acceptance check 9: plays the stream, muted, when a tile is selected', async () => {
    await openLiveCamera();

    setPlayerStatus('readyToPlay');

    expect(screen.getByText('Live')).toBeVisible();
    expect(player).toMatchObject({ source: { uri: 'live.mp4' }, muted: true });
  });

  it('acceptance check 9: returns to the board on Back, with focus on the same tile', async () => {
    const { requestFocus } = await openLiveCamera();

    act(() => router.back());

    expect(screen.getByText('Piano lesson')).toBeVisible();
    expect(requestFocus.mock.lastCall[0].props.accessibilityLabel).toBe('Garden camera');
  });

  it('starts over a still', async () => {
    await openLiveCamera();

    expect(screen.getByTestId('camera-still')).toBeVisible();
  });

  it.each([
    ['fails', async () => setPlayerStatus('error')],
    ['takes 15 s', () => advanceTime(15_000)],
  ])('falls back to stills when it %s', async (_name, causeFailure) => {
    await openLiveCamera();

    await causeFailure();

    expect(
      screen.getByText('Live video is unavailable · Showing a still every 10 s'),
    ).toBeVisible();
  });

  it('ends after 5 idle minutes', async () => {
    await openLiveCamera();
    setPlayerStatus('readyToPlay');

    await advanceMinutes(5);

    expect(screen.queryByTestId('live-video')).toBeNull();
  });

  it('continues after a key press', async () => {
    await openLiveCamera();
    setPlayerStatus('readyToPlay');

    await advanceMinutes(4);
    pressRemoteKey('left');
    await advanceMinutes(4);

    expect(screen.getByTestId('live-video')).toBeVisible();
  });
});

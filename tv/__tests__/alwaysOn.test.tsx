import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TvScenario } from '@mantel/dev-tv/scenarios';
import { advanceMinutes, advanceTime } from '../../tests/support/renderRoutes';
import { pressRemoteKey, renderTv } from './renderTv';

const OVERNIGHT: TvScenario = {
  editHousehold: ({ config }) =>
    (config.nightMode = { enabled: true, startTime: '22:30', endTime: '06:00' }),
};

function getTransform(testId: string) {
  return StyleSheet.flatten(screen.getByTestId(testId).props.style).transform;
}

it.each([
  ['board', 'board'],
  ['night', 'night-board'],
] as const)('shifts the content with the minute in scenario %s', async (scenario, testId) => {
  await renderTv(scenario);
  const transformBefore = getTransform(testId);

  await advanceMinutes(1);

  expect(getTransform(testId)).not.toEqual(transformBefore);
});

describe('the focus highlight', () => {
  const HIGHLIGHTED_STYLE = { color: '#1A2639' };

  beforeEach(async () => {
    await renderTv('fresh-install');
    fireEvent(screen.getByRole('button'), 'focus');
    await advanceTime(30_000);
  });

  it('is gone after 30 s without input', () => {
    expect(screen.getByText('Open TV Settings')).not.toHaveStyle(HIGHLIGHTED_STYLE);
  });

  it('returns with the next key press', () => {
    pressRemoteKey('down');

    expect(screen.getByText('Open TV Settings')).toHaveStyle(HIGHLIGHTED_STYLE);
  });
});

describe('night mode', () => {
  it('starts at its start time, with the clock and the first event of the morning', async () => {
    await renderTv(OVERNIGHT, { time: '2027-05-14T15:35:00Z' });

    jest.setSystemTime(Date.parse('2027-05-14T22:29:59Z'));
    await advanceTime(2_000);

    expect(screen.getByTestId('night-board')).toHaveTextContent(
      '10:30PMTomorrow 9:30 AM · Farmers market',
    );
  });

  it('ends at its end time', async () => {
    await renderTv(OVERNIGHT, { time: '2027-05-15T05:58:00Z' });
    expect(screen.getByTestId('night-board')).toBeVisible();

    await advanceMinutes(2);

    expect(screen.getByTestId('board')).toBeVisible();
  });

  it('requests no stills', async () => {
    const { tv } = await renderTv('night');
    const getStillUrl = jest.spyOn(tv.getSession().home.homeHub, 'getStillUrl');

    await advanceMinutes(1);

    expect(getStillUrl).not.toHaveBeenCalled();
  });

  it('shows a lock alert', async () => {
    await renderTv('night-alert');

    expect(screen.getByText('Front Door unlocked · Hallway')).toBeVisible();
  });

  it('restores the board for a minute after any key', async () => {
    await renderTv('night');

    pressRemoteKey('up');
    await advanceTime(45_000);
    expect(screen.getByTestId('board')).toBeVisible();

    await advanceTime(15_000);
    expect(screen.getByTestId('night-board')).toBeVisible();
  });
});

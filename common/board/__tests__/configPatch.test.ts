import { applyPatch, findInvalidFields, subtractPatch, type ConfigPatch } from '../configPatch';

it('merges the fields of a group', () => {
  expect(applyPatch({ wallpaper: { dim: 0.5 } }, { wallpaper: { blurPx: 8 } })).toEqual({
    wallpaper: { dim: 0.5, blurPx: 8 },
  });
});

it('keeps a field that was edited again after it was sent', () => {
  const pending = { daysToShow: 5, wallpaper: { dim: 0.6, blurPx: 8 } };
  const sent = { daysToShow: 5, wallpaper: { dim: 0.5, blurPx: 8 } };

  expect(subtractPatch(pending, sent)).toEqual({ wallpaper: { dim: 0.6 } });
});

it.each<ConfigPatch>([
  { daysToShow: 15 },
  { wallpaper: { dim: Math.fround(0.8) } },
  { wallpaper: { blurPx: 20.5 } },
  { nightMode: { startTime: '24:00' } },
])('finds the invalid field in %j', (patch) => {
  expect(findInvalidFields({ clockFormat: '24h', ...patch })).toEqual(patch);
});

it('finds a list of more than 500 ids', () => {
  expect(findInvalidFields({ cameraIds: Array(501).fill('home:camera') })).toHaveProperty(
    'cameraIds',
  );
});

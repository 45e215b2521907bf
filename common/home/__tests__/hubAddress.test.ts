import * as fc from 'fast-check';
import { listCandidateUrls } from '../hubAddress';

it.each([
  [
    'hub.local',
    ['https://hub.local:8123', 'https://hub.local', 'http://hub.local:8123', 'http://hub.local'],
  ],
  ['  Hub.Local:8124/ ', ['https://hub.local:8124', 'http://hub.local:8124']],
  ['http://hub.local/', ['http://hub.local:8123', 'http://hub.local']],
  ['HTTPS://hub.example:443/lovelace/0?edit=1', ['https://hub.example']],
  ['http://[::1]:8123', ['http://[::1]:8123']],
])('reads "%s" as %j', (address, expected) => {
  expect(listCandidateUrls(address)).toEqual(expected);
});

it.each([
  '',
  'my hub',
  'ftp://hub.local',
  'hub.local:99999',
  'user:password@hub.local',
  'a'.repeat(254),
])('rejects "%s"', (address) => {
  expect(() => listCandidateUrls(address)).toThrow(
    expect.objectContaining({ code: 'invalidAddress' }),
  );
});

it('offers the origin of any pasted URL', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (url) => {
      expect(listCandidateUrls(url)).toContain(new URL(url).origin);
    }),
  );
});

import { readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { createSnapshot, SELECTING_CONFIG } from '@mantel/common/board/__tests__/fixtures';
import { EMULATOR_HOST } from '@mantel/dev-common/emulatorClient';
import { FIRESTORE_PORT } from '@mantel/dev-common/ports';
import { createRandomId } from '@mantel/dev-common/randomId';

const DOCUMENTS = {
  'board/config': {
    ...SELECTING_CONFIG,
    wallpaper: { ...SELECTING_CONFIG.wallpaper, photoAssetRef: 'photo' },
    updatedAt: serverTimestamp(),
  },
  'board/snapshot': createSnapshot(),
  'board/wallpaper': { photoAssetRef: 'photo', jpegBase64: 'AAAA' },
  'acknowledgements/tv': {
    name: 'TV',
    configUpdatedAt: '2027-02-10T09:00:00.000Z',
    updatedAt: serverTimestamp(),
  },
};

type DocumentPath = keyof typeof DOCUMENTS;

const PATHS = Object.keys(DOCUMENTS) as DocumentPath[];

let environment: RulesTestEnvironment;
let ownerUid: string;

function getFirestore(uid: string | null) {
  return (
    uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext()
  ).firestore();
}

function getReference(path: string, clientUid: string | null = ownerUid) {
  return doc(getFirestore(clientUid), `users/${ownerUid}/${path}`);
}

function writeAsOwner(path: DocumentPath, fields: object = {}): Promise<void> {
  return setDoc(getReference(path), { ...DOCUMENTS[path], ...fields }, { merge: true });
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-mantel-rules',
    firestore: {
      host: EMULATOR_HOST,
      port: FIRESTORE_PORT,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

beforeEach(async () => {
  ownerUid = createRandomId();
  await writeAsOwner('board/config');
});

afterAll(() => environment.cleanup());

describe.each(PATHS)('%s', (path) => {
  it('is readable by the owner', () => assertSucceeds(getDoc(getReference(path))));

  it('is writable by the owner', () => assertSucceeds(writeAsOwner(path)));

  it('is deletable by the owner', () => assertSucceeds(deleteDoc(getReference(path))));

  it.each(['role', 'plan', 'isPro'])('refuses a %s field from the owner', (field) =>
    assertFails(writeAsOwner(path, { [field]: 'premium' })),
  );

  describe.each([
    ['another user', 'intruder'],
    ['a signed-out client', null],
  ])('for %s', (_name, uid) => {
    it('is not readable', () => assertFails(getDoc(getReference(path, uid))));

    it('is not writable', () => assertFails(setDoc(getReference(path, uid), DOCUMENTS[path])));

    it('is not deletable', () => assertFails(deleteDoc(getReference(path, uid))));
  });
});

describe('other paths', () => {
  it.each(['', 'board/other', 'entitlements/plan', 'board/config/roles/admin'])(
    'refuse the owner at users/{uid}/%s',
    (path) => assertFails(setDoc(getReference(path), { role: 'admin' })),
  );

  it('refuse a top-level document', () =>
    assertFails(setDoc(doc(getFirestore(ownerUid), `roles/${ownerUid}`), { role: 'admin' })));

  it('refuse a listing of the acknowledgements by another user', () =>
    assertFails(
      getDocs(collection(getFirestore('intruder'), `users/${ownerUid}/acknowledgements`)),
    ));

  it('refuse a query across accounts', () =>
    assertFails(getDocs(collectionGroup(getFirestore(ownerUid), 'board'))));
});

describe('config', () => {
  it.each([
    { daysToShow: 1 },
    { daysToShow: 14 },
    { wallpaper: { dim: 0.8, blurPx: 40, angleDeg: 359 } },
    { nightMode: { enabled: true, startTime: '23:59', endTime: '00:00' } },
    { clockFormat: '24h', temperatureUnit: 'celsius', redactedCalendarIds: ['work'] },
    { schemaVersion: 2 },
  ])('accepts %j', (fields) => assertSucceeds(writeAsOwner('board/config', fields)));

  it.each([
    { id: 'other' },
    { daysToShow: 0 },
    { daysToShow: 15 },
    { daysToShow: '3' },
    { updatedAt: new Date(0) },
    { panels: { weather: 'yes' } },
    { panels: { premium: true } },
    { rightColumnOrder: ['agenda'] },
    { wallpaper: { dim: 0.81 } },
    { wallpaper: { blurPx: 41 } },
    { wallpaper: { angleDeg: 360 } },
    { wallpaper: { kind: 'video' } },
    { wallpaper: { plan: 'premium' } },
    { sourceDevice: { role: 'admin' } },
    { clockFormat: '13h' },
    { temperatureUnit: 'kelvin' },
    { redactedCalendarIds: 'work' },
    { nightMode: { enabled: 'yes' } },
    { nightMode: { startTime: '24:00' } },
    { nightMode: { plan: 'premium' } },
  ])('refuses %j', (fields) => assertFails(writeAsOwner('board/config', fields)));

  it.each([
    ['accessoryIds', 501],
    ['homes', 11],
  ])('refuses %s with %d items', (field, itemCount) =>
    assertFails(writeAsOwner('board/config', { [field]: Array(itemCount).fill('id') })),
  );

  it('is valid without its optional fields', async () => {
    const optionalKeys = [
      'sourceDevice',
      'homes',
      'redactedCalendarIds',
      'clockFormat',
      'temperatureUnit',
      'nightMode',
    ];
    const requiredFields = Object.entries(DOCUMENTS['board/config']).filter(
      ([key]) => !optionalKeys.includes(key),
    );

    await assertSucceeds(setDoc(getReference('board/config'), Object.fromEntries(requiredFields)));
  });

  it('refuses a lower schemaVersion', async () => {
    await writeAsOwner('board/config', { schemaVersion: 2 });

    await assertFails(writeAsOwner('board/config', { schemaVersion: 1 }));
  });
});

describe('the other documents', () => {
  it.each<[string, DocumentPath, object]>([
    ['a snapshot from another device', 'board/snapshot', { sourceInstallationId: 'tablet' }],
    ['201 events', 'board/snapshot', { events: Array(201).fill({}) }],
    ['101 reminders', 'board/snapshot', { reminders: Array(101).fill({}) }],
    ['a malformed rangeEnd', 'board/snapshot', { rangeEnd: 'Friday' }],
    ['a photo that config does not name', 'board/wallpaper', { photoAssetRef: 'other' }],
    ['a photo over 700 KB', 'board/wallpaper', { jpegBase64: 'A'.repeat(933_340) }],
    ['an oversized TV name', 'acknowledgements/tv', { name: 'A'.repeat(257) }],
  ])('refuse %s', (_name, path, fields) => assertFails(writeAsOwner(path, fields)));

  it.each(PATHS.slice(1))('refuse %s once config is deleted', async (path) => {
    await deleteDoc(getReference('board/config'));

    await assertFails(writeAsOwner(path));
  });
});

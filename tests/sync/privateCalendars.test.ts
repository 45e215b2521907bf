import { waitForDuration, waitUntil } from '@mantel/dev-common/waitUntil';
import { createCloud } from '../support/testCloud';
import { startPhone } from '../support/testPhone';
import { startTv } from '../support/testTv';

const SPORTS_TEXT_PATTERN = /Soccer practice|Riverside Park|Farmers market|Swim meet/;

async function startDevices() {
  const cloud = await createCloud();
  const phone = await startPhone(cloud);
  return {
    cloud,
    phone,
    fetchCloudText: async () => JSON.stringify(await cloud.fetchRawDocuments()),
  };
}

it('has no title or location in Firestore as soon as the switch is synced', async () => {
  const { phone, fetchCloudText } = await startDevices();
  expect(await fetchCloudText()).toMatch(SPORTS_TEXT_PATTERN);

  phone.getSync().editSelection({ redactedCalendarIds: ['sports'] });
  await waitUntil(() => phone.getSettings().cloudStatus === 'synced');

  expect(await fetchCloudText()).not.toMatch(SPORTS_TEXT_PATTERN);
});

it('removes the titles from Firestore even when the calendar cannot be read', async () => {
  const { phone, fetchCloudText } = await startDevices();
  phone.calendar.isFailing = true;

  phone.getSync().editSelection({ redactedCalendarIds: ['sports'] });
  await waitUntil(() => phone.getSettings().cloudStatus === 'synced');

  expect(await fetchCloudText()).not.toMatch(SPORTS_TEXT_PATTERN);
});

it('removes the titles from the storage of an offline phone at once', async () => {
  const { phone } = await startDevices();
  phone.setConnected(false);

  phone.getSync().editSelection({ redactedCalendarIds: ['sports'] });

  expect(JSON.stringify([...phone.storageEntries])).not.toMatch(SPORTS_TEXT_PATTERN);
});

it('never publishes a calendar that is made private while it is being read', async () => {
  const { cloud, phone } = await startDevices();
  const tv = await startTv(cloud);
  const receivedTitles = new Set<string>();
  tv.getSession().boardStore.subscribe(({ snapshot }) =>
    snapshot?.events.forEach(({ title }) => receivedTitles.add(title)),
  );
  phone.getSync().editSelection({ calendarIds: ['work'] });
  await waitForDuration(50);
  const { listEvents } = phone.calendarSource;
  jest.spyOn(phone.calendarSource, 'listEvents').mockImplementationOnce((...parameters) => {
    phone.getSync().editSelection({ redactedCalendarIds: ['work'] });
    return listEvents(...parameters);
  });

  await phone.getSync().publishChanges();
  await waitUntil(() => tv.hasEvent('Busy'));

  expect(receivedTitles).not.toContain('Budget review');
});

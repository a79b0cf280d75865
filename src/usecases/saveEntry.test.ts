import { createTestServices, type TestServices } from '../../test/helpers/createTestServices';
import { listFullScans, listQueryPlanSteps } from '../../test/helpers/queryPlans';
import { buildEntry, listStoredEntries, storeEntries } from '../../test/helpers/records';
import { listLatestEntries } from '../db/queries/latestEntries';
import { getStartTime, type EntryOf } from '../domain/entries/entry';
import { mealSchema } from '../domain/entries/entryDetails';
import { deleteOrphanedPhotos } from './deleteOrphanedPhotos';
import { requestGutGuidance } from './requestGutGuidance';
import { deleteEntry, saveEntry } from './saveEntry';

const OLD_PHOTO = btoa('old photo');
const NEW_PHOTO = btoa('new photo');

let services: TestServices;
let meal: EntryOf<'meal'>;

function buildEdit(changes: Partial<EntryOf<'meal'>> = {}) {
  const details = mealSchema.parse({ ...meal, guidance: null, ...changes });
  return { id: meal.id, start: getStartTime(meal), details };
}

async function listPhotos() {
  const files = await services.fileStore.listFiles('photos');
  return Promise.all(
    files.map(({ fileName }) => services.fileStore.readBase64('photos', fileName)),
  );
}

beforeEach(async () => {
  services = await createTestServices();
  meal = buildEntry('meal', '2026-04-08 08:00', {
    source: 'photo',
    photoFileName: 'old.jpg',
    guidance: 'Fine.',
  });
  await storeEntries(services, [meal]);
  await services.fileStore.writeBase64('photos', 'old.jpg', OLD_PHOTO);
});

test('an edit keeps the source and the creation time', async () => {
  await saveEntry(services, buildEdit({ name: 'Bagel' }));

  expect(await listStoredEntries(services)).toMatchObject([
    {
      name: 'Bagel',
      source: 'photo',
      createdAt: meal.createdAt,
      updatedAt: services.clock.getNow().instant,
    },
  ]);
});

test('keeps the guidance if only the note changes', async () => {
  await saveEntry(services, { ...buildEdit(), note: 'At the station' });

  expect(await listStoredEntries(services)).toMatchObject([{ guidance: 'Fine.' }]);
});

test.each([
  { name: 'Bagel' },
  { triggerTags: ['dairy'] },
  { items: [{ name: 'Jam', portion: '', kcal: null }] },
])('clears the guidance after the change %j', async (changes) => {
  await saveEntry(services, buildEdit(changes));

  expect(await listStoredEntries(services)).toMatchObject([{ guidance: null }]);
});

test('drops guidance that arrives after the meal has changed', async () => {
  const sendRequest = jest.fn().mockImplementation(async () => {
    await saveEntry(services, buildEdit({ name: 'Bagel' }));
    return { guidance: 'About toast.' };
  });

  await requestGutGuidance(services, sendRequest, meal);

  expect(await listStoredEntries(services)).toMatchObject([{ name: 'Bagel', guidance: null }]);
});

test('deletes the photo with its meal', async () => {
  await deleteEntry(services, meal);

  expect(await listPhotos()).toEqual([]);
});

test('undoing a delete restores the meal and its photo', async () => {
  const undoDelete = await deleteEntry(services, meal);

  await undoDelete();

  expect([await listStoredEntries(services), await listPhotos()]).toEqual([[meal], [OLD_PHOTO]]);
});

test('deletes a photo that an edit replaces', async () => {
  await saveEntry(services, { ...buildEdit(), photoJpegBase64: NEW_PHOTO });

  expect(await listPhotos()).toEqual([NEW_PHOTO]);
});

test('undoing an edit restores the earlier photo and deletes the new one', async () => {
  const undoSave = await saveEntry(services, { ...buildEdit(), photoJpegBase64: NEW_PHOTO });

  await undoSave();

  expect([await listStoredEntries(services), await listPhotos()]).toEqual([[meal], [OLD_PHOTO]]);
});

test('a failed write leaves only the earlier photo', async () => {
  services.sqlFaults.fault.setValue('failWrites');

  await expect(
    saveEntry(services, { ...buildEdit(), photoJpegBase64: NEW_PHOTO }),
  ).rejects.toThrow();

  expect(await listPhotos()).toEqual([OLD_PHOTO]);
});

test('deletes a photo that no meal names', async () => {
  await services.fileStore.writeBase64('photos', 'orphan.jpg', NEW_PHOTO);

  await deleteOrphanedPhotos(services);

  expect(await listPhotos()).toEqual([OLD_PHOTO]);
});

test('saves without scanning a table', async () => {
  expect(await listFullScans(services, () => saveEntry(services, buildEdit()))).toEqual([]);
});

test('reads recent entries in index order, without sorting', async () => {
  const steps = await listQueryPlanSteps(services, () =>
    services.database.runTransaction((transaction) =>
      listLatestEntries(transaction, 'meal', '2026-04-08', 200),
    ),
  );

  expect(steps).toContain('SEARCH entries USING INDEX entries_by_type (type=? AND local_date<?)');
  expect(steps.join()).not.toContain('TEMP B-TREE');
});

import { exportText, restoreFile } from '../../../test/helpers/backups';
import {
  buildHubRecord,
  createConnectedServices,
  listStoredCopies,
} from '../../../test/helpers/hubRecords';
import { storeEntries } from '../../../test/helpers/records';
import { HEALTH_TYPES } from '../../domain/health/healthTypes';
import { getFingerprint } from '../../domain/health/importedCopy';
import { syncHealthData } from '../health/syncHealthData';

const HUB_RECORDS = HEALTH_TYPES.map((type) => buildHubRecord(type, '2026-03-30 08:00'));
const RENUMBERED_RECORDS = HUB_RECORDS.map((record) => ({ ...record, id: `new-${record.id}` }));

let backup: string;
let expectedContent: unknown[];

async function listContent(services) {
  const copies = await listStoredCopies(services);
  return copies.map((copy) => [getFingerprint(copy), copy.isHidden, copy.quality]).sort();
}

beforeAll(async () => {
  const oldPhone = await createConnectedServices();
  oldPhone.healthHub.upsertRecords(HUB_RECORDS);
  await syncHealthData(oldPhone);
  const copies = await listStoredCopies(oldPhone);
  await storeEntries(oldPhone, [
    { ...copies.find(({ type }) => type === 'sleep'), quality: 2 },
    { ...copies.find(({ type }) => type === 'activity'), isHidden: true },
  ]);
  backup = await exportText(oldPhone, 'backup');
  expectedContent = await listContent(oldPhone);
});

describe.each([
  ['is empty', []],
  ['has the same ids', HUB_RECORDS],
  ['has new ids', RENUMBERED_RECORDS],
])('on a new phone whose hub %s', (_title, hubRecords) => {
  async function createNewPhone() {
    const services = await createConnectedServices({ now: '2026-04-10 09:00' });
    services.healthHub.upsertRecords(hubRecords);
    return services;
  }

  test('a sync after the restore neither duplicates nor removes anything', async () => {
    const services = await createNewPhone();
    await restoreFile(services, backup);

    expect(await syncHealthData(services)).toEqual({ status: 'synced' });

    expect(expectedContent.length).toBeGreaterThanOrEqual(HEALTH_TYPES.length);
    expect(await listContent(services)).toEqual(expectedContent);
  });

  test('a restore between two syncs gives each record once, with its marks', async () => {
    const services = await createNewPhone();
    await syncHealthData(services);

    await restoreFile(services, backup);
    await syncHealthData(services);

    expect(await listContent(services)).toEqual(expectedContent);
  });
});

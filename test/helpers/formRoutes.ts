import type { Entry } from '../../src/domain/entries/entry';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';
import { listStoredEntries, storeEntries } from './records';
import { pressByTestId, renderApp } from './renderApp';

/** Opens url in an app whose log holds entries. */
export async function openForm(url: string, entries: Entry[] = [], options?: TestServicesOptions) {
  const services = await createTestServices(options);
  await storeEntries(services, entries);
  await renderApp(services, url);
  return services;
}

/** Presses Save and returns the whole log, oldest first. */
export async function saveForm(services: TestServices) {
  await pressByTestId('form.save');
  return listStoredEntries(services);
}

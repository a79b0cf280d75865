import { screen } from '@testing-library/react-native';
import type { Entry } from '../../src/domain/entries/entry';
import { createTestServices, type TestServicesOptions } from './createTestServices';
import { storeEntries } from './records';
import { renderApp } from './renderApp';

export async function renderAppWithEntries(
  entries: Entry[] = [],
  options: TestServicesOptions = {},
  url = '/',
) {
  const services = await createTestServices(options);
  await storeEntries(services, entries);
  await renderApp(services, url);
  return services;
}

export function getTile(dimension: string) {
  return screen.getByTestId(`today.tile.${dimension}`);
}

import { FakeKeyValueStorage } from '../../test/helpers/FakeKeyValueStorage';
import { createSettingsStore } from './settingsStore';

test('AI consent is off on a first run', async () => {
  const store = createSettingsStore(new FakeKeyValueStorage());

  await store.load();

  expect(store.getValue().aiConsent).toBe(false);
});

test('concurrent updates are all there after a restart', async () => {
  const storage = new FakeKeyValueStorage();
  const store = createSettingsStore(storage);
  await Promise.all([store.update({ cycleEnabled: true }), store.update({ appearance: 'light' })]);

  const restartedStore = createSettingsStore(storage);
  await restartedStore.load();

  expect(restartedStore.getValue()).toMatchObject({ cycleEnabled: true, appearance: 'light' });
});

test('a change that cannot be stored is not shown', async () => {
  const storage = new FakeKeyValueStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'));
  const store = createSettingsStore(storage);

  await expect(store.update({ cycleEnabled: true })).rejects.toThrow();

  expect(store.getValue().cycleEnabled).toBe(false);
});

import { screen, waitFor } from '@testing-library/react-native';
import { generateLog } from '../../dev/demo/generateLog';
import { storeRecords } from '../../dev/demo/storeRecords';
import { FIRST_RUN_URLS, ONBOARDED_URLS } from '../helpers/appRoutes';
import { createTestServices } from '../helpers/createTestServices';
import { renderApp } from '../helpers/renderApp';

let databaseBytes: Uint8Array;

beforeAll(async () => {
  const { clock, database, sqlConnection } = await createTestServices();
  await storeRecords(database, generateLog({ seed: 7, clock, dayCount: 70, glucoseDayCount: 1 }));
  databaseBytes = sqlConnection.export();
});

/** React Native gives a pressable View `onClick`, and a pressable Text `onPress`. */
function listPressables() {
  return screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && Boolean(props.onClick ?? props.onPress),
  );
}

function hasRoleAndLabel({ type, props }) {
  // A text input has its role by nature.
  const role = type === 'TextInput' || (props.role ?? props.accessibilityRole);
  return Boolean(role && (props['aria-label'] ?? props.accessibilityLabel));
}

test.each([
  ...ONBOARDED_URLS.map((url) => ({ url, onboarded: true })),
  ...FIRST_RUN_URLS.map((url) => ({ url, onboarded: false })),
])('every pressable on $url has a role and a label', async ({ url, onboarded }) => {
  const settings = { onboarded, cycleEnabled: true };
  await renderApp(await createTestServices({ databaseBytes, settings }), url);
  await waitFor(() => expect(screen.queryAllByTestId('skeleton')).toHaveLength(0));

  const pressables = listPressables();

  expect(pressables.length).toBeGreaterThan(0);
  const incomplete = pressables.filter((pressable) => !hasRoleAndLabel(pressable));
  expect(incomplete.map(({ type, props }) => props.testID ?? type)).toEqual([]);
});

import { render, screen } from '@testing-library/react-native';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { FieldError } from './FieldError';

test('AppText passes aria-live under the name that Android reads', () => {
  render(<AppText aria-live="polite">Syncing</AppText>);

  expect(screen.getByText('Syncing')).toHaveProp('accessibilityLiveRegion', 'polite');
});

// Android moves the children out of a collapsable view, which leaves nothing to announce.
test.each([
  ['Banner', <Banner key="banner" icon="alert-circle" message="Failed" />],
  ['FieldError', <FieldError key="error" message="Failed" />],
])('the live region of %s is not collapsable', async (_name, element) => {
  render(element);
  await screen.findByText('Failed');

  expect(screen.root.props).toMatchObject({ 'aria-live': 'polite', collapsable: false });
});

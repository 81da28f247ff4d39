import { screen } from '@testing-library/react-native';

import { renderApp } from '../../renderApp';
import { openSettingsRow } from '../../settingsActions';
import { press } from '../../userActions';

test('About says that the translations are model-made', async () => {
  await renderApp();
  await openSettingsRow('About Daycairn');

  expect(screen.getByText(/model-made and have not been reviewed/)).toBeOnTheScreen();
});

test('About leads to the licences', async () => {
  await renderApp();
  await openSettingsRow('About Daycairn');
  await press('Open-source licences');

  expect(screen.getByText('react-native')).toBeOnTheScreen();
});

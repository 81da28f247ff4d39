import { screen } from '@testing-library/react-native';

import { relaunchApp, renderApp } from '../../renderApp';
import { press, typeText } from '../../userActions';

async function enterStepNumber(numberText) {
  const app = await renderApp({ progress: null });
  await press('Begin');
  await press('I’m on step…', 'radio');
  await typeText('Step number', numberText);
  return app;
}

test('the default choices lead to step 1', async () => {
  await renderApp({ progress: null });
  await press('Begin');
  await press('Continue');
  await press('Skip');

  expect(screen.getByText('Let the ground take your weight')).toBeOnTheScreen();
});

test.each(['', '0', '366', '4.5'])('the step number %j disables Continue', async (numberText) => {
  await enterStepNumber(numberText);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('the continuation has no step 85', async () => {
  await enterStepNumber('85');
  await press('Continuation', 'radio');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a continuation step can be typed in Arabic digits', async () => {
  await enterStepNumber(' ١٢ ');
  await press('Continuation', 'radio');
  await press('Continue');
  await press('Go to step 12');

  expect(screen.getByText('CONTINUATION 12 · FAR RIDGE')).toBeOnTheScreen();
});

test('onboarding starts again after a kill before its last page', async () => {
  const { device } = await enterStepNumber('40');
  await relaunchApp(device);

  expect(screen.getByText('One quiet step a day')).toBeOnTheScreen();
});

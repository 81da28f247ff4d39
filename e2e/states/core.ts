import {
  chainActions,
  fillField,
  openRow,
  openSettings,
  openSettingsRow,
  pressControl,
  type Action,
} from '../support/actions';
import { SKY_TIMES } from '../support/phone';

import { createState, type ScreenState } from './screenState';

function enterStartingStep(numberText: string): Action {
  return chainActions(
    pressControl('onboarding.begin'),
    pressControl('onboarding.laterStep', 'radio'),
    fillField('onboarding.stepNumber', numberText),
  );
}

const scrollToReading: Action = (page) =>
  page.getByTestId('today-scroll').evaluate((view) => (view.scrollTop = 412));

const failSwitchRender: Action = (page) =>
  page.evaluate(() => {
    window.previewDevice.views.Switch = () => {
      throw new Error('Simulated render error');
    };
  });

export const CORE_STATES: ScreenState[] = [
  { ...createState('onboarding-welcome', 'first-launch'), time: SKY_TIMES.dawn },
  createState('onboarding-language', 'first-launch', openRow('onboarding.stepLanguage')),
  createState('onboarding-step', 'first-launch', enterStartingStep('40')),
  createState('onboarding-step-invalid', 'first-launch', enterStartingStep('400')),
  createState(
    'onboarding-optional',
    'first-launch',
    enterStartingStep('40'),
    pressControl('common.continue'),
  ),

  createState('today-day', 'step-40'),
  { ...createState('today-dawn', 'empty-journal'), time: SKY_TIMES.dawn },
  createState('today-scrolled', 'step-40', scrollToReading),
  {
    ...createState('today-done', 'step-40', pressControl('today.markDone')),
    time: SKY_TIMES.night,
  },
  { ...createState('today-complete', 'course-complete'), time: SKY_TIMES.dusk },

  createState('settings-list', 'empty-journal', openSettings),
  createState('settings-target', 'empty-journal', openSettingsRow('settings.target')),
  createState('settings-day-start', 'empty-journal', openSettingsRow('settings.dayStart')),
  createState('settings-reading-size', 'empty-journal', openSettingsRow('settings.readingSize')),
  createState('settings-language', 'empty-journal', openSettingsRow('settings.uiLanguage')),
  createState('settings-about', 'empty-journal', openSettingsRow('about.title')),
  createState(
    'settings-licences',
    'empty-journal',
    openSettingsRow('about.title'),
    openRow('about.licences'),
  ),
  createState('settings-restart', 'empty-journal', openSettingsRow('settings.restart')),

  createState('render-error', 'empty-journal', failSwitchRender, openSettings),
];

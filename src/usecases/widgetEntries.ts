import { APP_NAME } from '../constants/app';
import type { StepLanguage, UiLanguage } from '../constants/languages';
import { getTextDirection } from '../domain/language';
import { getRingRatio, toDisplayMinutes } from '../domain/practiceRing';
import type { WidgetState } from '../domain/widgetTimeline';
import { getTranslator } from '../i18n';
import type { Formatters } from '../i18n/formatters';
import { formatStepLabel, getStep } from '../i18n/steps';
import type { WidgetEntry } from '../types/services/widgets';

const APP_NAME_OVERLINE = APP_NAME.toUpperCase();

export interface WidgetOptions {
  uiLanguage: UiLanguage;
  stepLanguage: StepLanguage;
  targetMinutes: number;
  formatters: Formatters;
}

/** What the widgets show until onboarding is complete. */
export function buildWelcomeEntry(startMs: number, uiLanguage: UiLanguage): WidgetEntry {
  const t = getTranslator(uiLanguage);
  return {
    startMs,
    skyPhase: 'dawn',
    overline: APP_NAME_OVERLINE,
    title: t('onboarding.tagline'),
    titleLanguage: uiLanguage,
    direction: getTextDirection(uiLanguage),
  };
}

export function buildWidgetEntry(state: WidgetState, options: WidgetOptions): WidgetEntry {
  const { uiLanguage, stepLanguage, targetMinutes, formatters } = options;
  const t = getTranslator(uiLanguage);
  const step = state.step && getStep(state.step, stepLanguage);
  const titleLanguage = step?.language ?? uiLanguage;
  const minutes = toDisplayMinutes(state.practisedSec);
  return {
    startMs: state.startMs,
    skyPhase: state.skyPhase,
    overline: step ? formatStepLabel(t, step).toLocaleUpperCase(uiLanguage) : APP_NAME_OVERLINE,
    title: step?.title ?? t('complete.title'),
    titleLanguage,
    direction: getTextDirection(titleLanguage),
    ring: {
      ratio: getRingRatio(state.practisedSec, targetMinutes),
      minutesText: formatters.formatNumber(minutes),
      targetText: t('widgets.target', { minutes: targetMinutes }),
      label: t('today.practiceTotal', { minutes, count: targetMinutes }),
    },
  };
}

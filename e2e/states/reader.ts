import {
  chainActions,
  fillField,
  findStep,
  openRow,
  openTab,
  pressControl,
  type Action,
} from '../support/actions';
import { pressRow, waitForIdle } from '../support/phone';

import { createState, type ScreenState } from './screenState';

const LONG_PRESS_MS = 800;

function openStep(number: number): Action {
  return chainActions(findStep(String(number)), (page, t) =>
    pressRow(page, t('step.label.main', { number })),
  );
}

const scrollToPractice: Action = (page, t) =>
  page
    .getByRole('heading', { name: t('step.practice') })
    .last()
    .evaluate((heading) => heading.scrollIntoView({ block: 'end' }));

const scrollToEnd = chainActions(waitForIdle, (page) =>
  page.getByTestId('today-scroll').evaluate((view) => (view.scrollTop = view.scrollHeight)),
);

const highlightParagraph: Action = (page) =>
  page.getByTestId('paragraph').filter({ visible: true }).first().click({ delay: LONG_PRESS_MS });

const saveMarginNote = chainActions(
  highlightParagraph,
  fillField('highlights.noteField', 'Come back to this.'),
  pressControl('common.save'),
);

const openHighlights = chainActions(
  openTab('Journal'),
  pressControl('journal.more'),
  openRow('highlights.title'),
);

export const READER_STATES: ScreenState[] = [
  createState('reader-step', 'step-40', openStep(1)),
  createState(
    'reader-set-position',
    'empty-journal',
    openStep(75),
    pressControl('reader.setPosition'),
  ),
  createState('reader-margin-note', 'empty-journal', openStep(12), highlightParagraph),
  createState('reader-highlight', 'empty-journal', openStep(12), saveMarginNote),
  createState('reader-review', 'review-step', scrollToPractice),
  createState('reader-review-locked', 'locked', scrollToPractice),
  createState('reader-stage-review', 'step-40', openStep(28), scrollToPractice),
  createState('reader-earlier-cycle', 'second-cycle', scrollToEnd),

  createState('highlights-filled', 'step-40', openHighlights),
  createState('highlights-empty', 'empty-journal', openHighlights),
];

import {
  chainActions,
  findStep,
  interceptSql,
  openRow,
  openTab,
  pressControl,
} from '../support/actions';

import { createState, type ScreenState } from './screenState';

const ACTIVITY_SQL = 'AS isWritten';

const openMap = openTab('Trail');
const expandLastStage = chainActions(findStep(''), openRow('trail.showSteps'), (page) =>
  page.mouse.wheel(0, 400),
);
const openYear = openTab('Year');
const openMonth = chainActions(openYear, (page) => page.getByTestId('month-2027-09').click());
const openDay = chainActions(openMonth, (page) => page.getByTestId('day-2027-09-15').click());

export const TRAIL_STATES: ScreenState[] = [
  createState('trail-map', 'step-40', openMap),
  createState('trail-map-start', 'empty-journal', openMap),
  createState('trail-map-summit', 'one-year-history', openMap),
  createState('trail-map-complete', 'course-complete', openMap),
  createState('trail-overview', 'step-40', findStep('')),
  createState('trail-overview-steps', 'one-year-history', expandLastStage),
  createState('trail-find', 'empty-journal', findStep('190')),
  createState('trail-find-empty', 'empty-journal', findStep('zzzz')),

  createState('year-filled', 'one-year-history', openYear),
  createState('year-empty', 'empty-journal', openYear),
  createState('year-loading', 'empty-journal', interceptSql(ACTIVITY_SQL, 'hang'), openYear),
  createState('year-error', 'empty-journal', interceptSql(ACTIVITY_SQL, 'reject'), openYear),
  createState('year-switcher', 'one-year-history', openYear, openRow('year.chooseYear')),
  createState('year-month', 'step-40', openMonth),
  createState('year-day', 'step-40', openDay),
  createState('year-day-empty', 'empty-journal', openDay),
  createState('year-add-session', 'empty-journal', openDay, pressControl('year.addSession')),
];

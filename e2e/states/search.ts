import {
  chainActions,
  interceptSql,
  openTab,
  pressControl,
  waitForText,
  type Action,
} from '../support/actions';

import { createState, type ScreenState } from './screenState';

const SEARCH_SQL = 'AS cursor';

function searchJournal(query: string): Action {
  return chainActions(openTab('Journal'), pressControl('search.placeholder'), (page) =>
    page.getByRole('textbox').fill(query),
  );
}

export const SEARCH_STATES: ScreenState[] = [
  createState('search-start', 'step-40', searchJournal('')),
  createState('search-results', 'step-40', searchJournal('quiet'), (page) =>
    page.getByText('is not the same as empty').waitFor(),
  ),
  createState(
    'search-empty',
    'step-40',
    searchJournal('xylophone'),
    waitForText('search.emptyTitle'),
  ),
  createState('search-too-long', 'step-40', searchJournal('quiet '.repeat(40))),
  createState('search-loading', 'step-40', interceptSql(SEARCH_SQL, 'hang'), searchJournal('rain')),
  createState(
    'search-error',
    'step-40',
    interceptSql(SEARCH_SQL, 'reject'),
    searchJournal('rain'),
    waitForText('common.errorTitle'),
  ),
];

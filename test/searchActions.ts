import type { FakeDevice } from './fakes/device';
import { advanceTime, press, typeText } from './userActions';

const SEARCH_LABEL = 'Search everything you’ve written';

/** Leads from any tab to the results for `query`. */
export async function searchJournal(device: FakeDevice, query: string) {
  await press('Journal', 'tab');
  await press(SEARCH_LABEL);
  await typeText(SEARCH_LABEL, query);
  await advanceTime(device, 200);
}

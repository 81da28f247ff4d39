import { buildDayOneEntry } from '../../test/fixtures/dayOne';

import { convertDayOneEntry } from './dayOneEntry';
import { planImport } from './importPlan';

test('an entry that occurs twice in an export is planned once', () => {
  const conversion = convertDayOneEntry(buildDayOneEntry());

  expect(planImport([conversion, conversion], []).summary).toMatchObject({
    entryCount: 1,
    skippedCounts: { duplicate: 1 },
  });
});

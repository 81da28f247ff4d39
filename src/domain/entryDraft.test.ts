import { moveEntryToDate } from './entryDraft';

const toMs = (time: string) => new Date(time).getTime();

test('moveEntryToDate keeps the time of day across a daylight saving change', () => {
  const entry = { localDate: '2027-03-29', createdAt: toMs('2027-03-29T07:30') };

  expect(moveEntryToDate(entry, '2027-03-27').createdAt).toBe(toMs('2027-03-27T07:30'));
});

test('moveEntryToDate keeps an entry from before the day start hour at the end of its day', () => {
  const entry = { localDate: '2027-03-08', createdAt: toMs('2027-03-09T00:30') };

  expect(moveEntryToDate(entry, '2027-03-01').createdAt).toBe(toMs('2027-03-02T00:30'));
});

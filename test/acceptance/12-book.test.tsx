import { seedEntry } from '../fixtures/records';
import { listBookSections, openExport, printBook } from '../flows/export/exportActions';

test('exporting all as a book opens the print dialog with a title page and month chapters', async () => {
  const { device } = await openExport({
    async seed(sql) {
      await seedEntry(sql, { localDate: '2027-03-02', bodyHtml: '<p>First crocus.</p>' });
      await seedEntry(sql, { localDate: '2027-01-11', bodyHtml: '<p>Frost on the gate.</p>' });
    },
  });

  expect(listBookSections(await printBook(device))).toEqual([
    ['My Journal', 'January to March 2027', '2 entries', 'Daycairn'],
    ['Chapter 1', 'January', '2027', 'Monday 11 January', 'Frost on the gate.'],
    ['Chapter 2', 'March', '2027', 'Tuesday 2 March', 'First crocus.'],
  ]);
});

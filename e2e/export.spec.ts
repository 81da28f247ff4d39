import { expect, type Page } from '@playwright/test';

import { getTranslator } from '../src/i18n';
import { buildDayOneEntry } from '../test/fixtures/dayOne';

import { readPdf } from './support/pdf';
import { openScenario, press } from './support/phone';
import { test } from './support/sharedPage';
import { openExportWithEntries } from './support/transfer';

const t = getTranslator('en');

/** Renders the app's latest print job with Chromium, as Android's WebView does. */
async function renderLastJob(page: Page) {
  const htmlHandle = await page.waitForFunction(() => window.previewDevice.printing.lastJob?.html);
  const printPage = await page.context().newPage();
  await printPage.setContent((await htmlHandle.jsonValue()) ?? '');
  const path = test.info().outputPath('export.pdf');
  const bytes = await printPage.pdf({ path, preferCSSPageSize: true });
  return { printPage, ...(await readPdf(page.context(), bytes)) };
}

async function renderBook(page: Page) {
  await press(page, 'Book', 'radio');
  await press(page, 'Print book');
  return renderLastJob(page);
}

/** One entry a day from 1 January 2024. */
async function openExportWithTexts(page: Page, texts: string[], tags: string[] = []) {
  const entries = texts.map((text, index) =>
    buildDayOneEntry({ text, tags, creationDate: new Date(Date.UTC(2024, 0, index + 1, 9)) }),
  );
  await openScenario(page, 'empty-journal');
  await openExportWithEntries(entries)(page, t);
}

test('the book is A5, with a painted title page and a new page for each chapter', async ({
  page,
}) => {
  await openExportWithTexts(page, Array(70).fill('Rain'));
  const { firstPage, pageTexts } = await renderBook(page);
  const chapterNumbers = pageTexts.flatMap(
    (text) => /^\d*CHAPTER(\d)/.exec(text.replace(/\s/g, ''))?.[1] ?? [],
  );

  expect(firstPage).toEqual({ widthPt: 420, heightPt: 595, hasImage: true });
  expect(pageTexts[0]).toContain('My Journal\nJanuary to March 2024\n70 entries');
  expect(chapterNumbers).toEqual(['1', '2', '3']);
});

test('no page of the book ends with a heading', async ({ page }) => {
  const texts = Array.from({ length: 300 }, (_, index) => 'rain '.repeat(1 + ((index * 37) % 90)));
  await openExportWithTexts(page, texts);
  const { pageTexts } = await renderBook(page);

  expect(pageTexts.length).toBeGreaterThan(50);
  expect(pageTexts.slice(1).filter((text) => !/rain\s*\d*$/.test(text))).toEqual([]);
});

test('a PDF of 1,000 entries of 300 words holds the first and the last', async ({ page }) => {
  const texts = Array.from(
    { length: 1000 },
    (_, index) => `start${index + 1} ${'rain '.repeat(298)}end${index + 1}`,
  );
  await openExportWithTexts(page, texts);
  await press(page, 'Export PDF');
  const { pageTexts } = await renderLastJob(page);

  expect(pageTexts[0]).toContain('start1 rain');
  expect(pageTexts.at(-1)).toContain('end1000');
});

test('typed markup comes out as text', async ({ page }) => {
  await openExportWithTexts(page, ['<script>a & b</script> <!-- c'], ['</footer><h1>']);
  const { pageTexts } = await renderBook(page);

  expect(pageTexts[1]).toContain('<script>a & b</script> <!-- c\n</footer><h1>');
});

test('each paragraph of the book keeps its script and takes its direction', async ({ page }) => {
  const paragraphs = [
    { side: 'right', text: 'مشيت هذا الصباح إلى النهر، وكان الهواء باردًا.' },
    { side: 'right', text: 'הבוקר הלכתי אל הנהר (3 ק״מ), והאוויר היה קר.' },
    { side: 'left', text: 'आज सुबह मैं नदी तक गया; प्रकृति में शांति थी।' },
    { side: 'left', text: 'เช้านี้ฉันเดินไปที่แม่น้ำ อากาศเย็นสบาย' },
    { side: 'left', text: '今天早上我走到河边，空气很冷。' },
    { side: 'left', text: '오늘 아침 강까지 걸었다. 공기가 차가웠다.' },
    { side: 'left', text: '🌄 🙏🏽 👨‍👩‍👧' },
  ];
  await openExportWithTexts(page, [paragraphs.map(({ text }) => text).join('\n\n')]);
  const { printPage } = await renderBook(page);
  const renderedParagraphs = await printPage.locator('article p').evaluateAll((elements) =>
    elements.map((element) => {
      const range = new Range();
      range.selectNodeContents(element);
      const indentation = range.getBoundingClientRect().left - element.getBoundingClientRect().left;
      return { side: indentation > 1 ? 'right' : 'left', text: element.textContent };
    }),
  );

  expect(renderedParagraphs).toEqual(paragraphs);
});

import { expect, type Page } from '@playwright/test';

import { getEditor, pasteInEditor, typeInEditor } from './support/editor';
import { openScenario, press } from './support/phone';
import { test } from './support/sharedPage';

/** Closes the editor and opens the only entry again, so that it is read from the database. */
async function reopenEntry(page: Page) {
  await press(page, 'Back');
  await press(page, 'Journal', 'tab');
  await press(page, /September 2027, Step 1/);
}

function expectEditorHtml(page: Page, expectedHtml: string) {
  return expect.poll(() => getEditor(page).innerHTML()).toBe(expectedHtml);
}

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'empty-journal');
  await press(page, 'Write');
  await expect(getEditor(page)).toBeFocused();
});

test('bold, italic and both kinds of list are saved', async ({ page }) => {
  for (const [format, text] of [
    ['Bold', 'one'],
    ['Bold', ' two '],
    ['Italic', 'three'],
    ['Italic', '.\n'],
    ['Bulleted list', 'four\n\n'],
    ['Numbered list', 'five'],
  ] as const) {
    await press(page, format, 'checkbox');
    await expect(getEditor(page)).toBeFocused();
    await typeInEditor(page, text);
  }
  await expect(page.getByRole('checkbox', { name: 'Numbered list' })).toBeChecked();
  await reopenEntry(page);

  await expectEditorHtml(
    page,
    '<p><strong>one</strong> two <em>three</em>.</p>' +
      '<ul dir="auto"><li><p>four</p></li></ul><ol dir="auto"><li><p>five</p></li></ol>',
  );
});

test('pasted HTML keeps its words and makes no request', async ({ page, baseURL }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await pasteInEditor(
    page,
    'text/html',
    `<link rel="stylesheet" href="${baseURL}/pasted.css"><h1>Title</h1>
     <p style="background: url(${baseURL}/pasted.jpg)"><img src="${baseURL}/pasted.png">
       A <a href="${baseURL}/pasted.html">link</a> in <b>bold</b></p>
     <iframe src="${baseURL}/pasted.html"></iframe>
     <table><tr><td>left</td><td>right</td></tr></table>`,
  );
  await reopenEntry(page);

  await expectEditorHtml(
    page,
    '<p>Title</p><p>A link in <strong>bold</strong></p><p>left right</p>',
  );
  expect(requestedUrls.filter((url) => url.includes('/pasted.'))).toEqual([]);
});

test('an autosave does not interrupt a Korean composition', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const composeText = (text: string) =>
    session.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await composeText('ㅎ');
  await composeText('하');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await composeText('한');
  await session.send('Input.insertText', { text: '한' });
  await composeText('글');
  await reopenEntry(page);

  await expectEditorHtml(page, '<p>한글</p>');
});

test('punctuation, markup, emoji and repeated spaces are saved unchanged', async ({ page }) => {
  const lines = [
    `"It's" \\ \\n \`\${value}\` $& &amp;`,
    '</script><b>not bold</b>',
    '👩🏽‍🌾  two spaces',
    '3. März, 2 * 3 * 4 and _this_',
  ];
  await typeInEditor(page, lines.join('\n'));
  await reopenEntry(page);

  await expect.poll(() => getEditor(page).locator('p').allTextContents()).toEqual(lines);
});

test('Arabic and English paragraphs each take their own direction', async ({ page }) => {
  await typeInEditor(page, 'صباح الخير\nGood morning');
  await reopenEntry(page);
  await expect(getEditor(page).locator('p')).toHaveText(['صباح الخير', 'Good morning']);

  const [arabicBounds, englishBounds] = await getEditor(page)
    .locator('p')
    .evaluateAll((paragraphs) =>
      paragraphs.map((paragraph) => {
        const range = new Range();
        range.selectNodeContents(paragraph);
        const { left, right } = range.getBoundingClientRect();
        return { left, right };
      }),
    );
  expect(arabicBounds?.right).toBeCloseTo(366, 0);
  expect(englishBounds?.left).toBeCloseTo(24, 0);
});

test('a paste over the length limit is refused and typing continues', async ({ page }) => {
  await typeInEditor(page, 'Kept');
  await pasteInEditor(page, 'text/plain', 'word '.repeat(40_000));
  await expect(page.getByText(/up to 200,000 characters/)).toBeVisible();
  await typeInEditor(page, ' whole');
  await reopenEntry(page);

  await expectEditorHtml(page, '<p>Kept whole</p>');
});

test('undo stops at the text that the entry was opened with', async ({ page }) => {
  await typeInEditor(page, 'Original');
  await reopenEntry(page);
  await typeInEditor(page, 'x');
  await press(page, 'Undo');

  await expectEditorHtml(page, '<p>Original</p>');
  await expect(page.getByRole('button', { name: 'Undo', exact: true })).toBeDisabled();
});

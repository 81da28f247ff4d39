import type { Page } from '@playwright/test';

/** The editable element of the editor's page. It has its role once the entry is loaded. */
export function getEditor(page: Page) {
  return page.getByTestId('editor-page').last().contentFrame().getByRole('textbox');
}

/** Types at the caret. A newline presses Enter. */
export async function typeInEditor(page: Page, text: string) {
  await getEditor(page).focus();
  await page.keyboard.type(text);
}

export function pasteInEditor(page: Page, mimeType: 'text/html' | 'text/plain', content: string) {
  return getEditor(page).evaluate(
    (element, clipboard) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData(clipboard.mimeType, clipboard.content);
      element.dispatchEvent(
        new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
      );
    },
    { mimeType, content },
  );
}

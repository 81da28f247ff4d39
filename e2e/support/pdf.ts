import { readFileSync } from 'node:fs';

import type { BrowserContext } from '@playwright/test';
import type * as PdfJs from 'unpdf/pdfjs';

/** Runs unpdf's PDF.js in Chromium, because it needs `Iterator`, which Node 20 lacks. */
export async function readPdf(context: BrowserContext, bytes: Buffer) {
  const page = await context.newPage();
  const input = {
    moduleSource: readFileSync(require.resolve('unpdf/pdfjs'), 'utf8'),
    pdfBase64: bytes.toString('base64'),
  };

  return page.evaluate(async ({ moduleSource, pdfBase64 }) => {
    const moduleUrl = URL.createObjectURL(new Blob([moduleSource], { type: 'text/javascript' }));
    const { getDocument, OPS }: typeof PdfJs = await import(moduleUrl);
    const pdf = await getDocument({ data: atob(pdfBase64) }).promise;

    const pageTexts: string[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
      const textItems = items.filter((item) => 'str' in item);
      pageTexts.push(textItems.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''));
    }

    const firstPage = await pdf.getPage(1);
    const { width, height } = firstPage.getViewport({ scale: 1 });
    const hasImage = (await firstPage.getOperatorList()).fnArray.includes(OPS.paintImageXObject);
    return {
      pageTexts,
      firstPage: { widthPt: Math.round(width), heightPt: Math.round(height), hasImage },
    };
  }, input);
}

import type { PageLayout } from '../types/services/printing';

/** A5 with margins of 18 mm. */
export const BOOK_PAGE: PageLayout = { widthPt: 420, heightPt: 595, marginPt: 51 };

const A4_PAGE: PageLayout = { widthPt: 595, heightPt: 842, marginPt: 72 };
const LETTER_PAGE: PageLayout = { widthPt: 612, heightPt: 792, marginPt: 72 };

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** The office paper of a region: US Letter or A4. */
export function getRegionalPage(regionCode: string | null): PageLayout {
  return regionCode && LETTER_REGION_CODES.includes(regionCode) ? LETTER_PAGE : A4_PAGE;
}

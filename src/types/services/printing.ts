/** Lengths are whole PostScript points. */
export interface PageLayout {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

/** `html` must be self-contained: the print renderer cannot load the app's files. */
export interface PrintJob {
  html: string;
  page: PageLayout;
}

export type PrintAssetName =
  'cover' | 'sansSemiBold' | 'serifBold' | 'serifItalic' | 'serifRegular';

export interface PrintService {
  /** Where `createPdf` writes. The print library never deletes these files. */
  outputDirectory: string;
  /** Whether margins and page numbers come from CSS `@page`. If not, the service adds margins. */
  supportsPageRule: boolean;
  /** Resolves a bundled font or picture as a data URI. */
  loadAsset(name: PrintAssetName): Promise<string>;
  /** Resolves the path of a new PDF. */
  createPdf(job: PrintJob): Promise<string>;
  /** Resolves in the same way whether the user prints or cancels. */
  openPrintDialog(job: PrintJob): Promise<void>;
}

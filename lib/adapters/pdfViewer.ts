export type PdfFailure = 'password_protected' | 'damaged';

/** Shows a local PDF as one column of pages, which fill the width at a `zoom` of 1. */
export interface PdfViewerProps {
  uri: string;
  zoom: number;
  backgroundColor: string;
  /** Also called when the file has loaded. The first page is 1. */
  onPageChange(pageNumber: number, pageCount: number): void;
  onFailure(failure: PdfFailure): void;
}

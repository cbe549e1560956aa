export interface PdfPageViewProps {
  /** The PDF file, relative to the data directory. */
  path: string;
  /** Counted from 1. The page is fitted into the parent view. */
  pageNumber: number;
  onError: (detail: string) => void;
}

import { createPdf } from '../fixtures/pdfFiles';
import { extractPdfBytes } from './extractFromBytes';

const TRANSFORM_TIMEOUT_MS = 300_000;

/** Loads PDF.js before a file's tests. With a cold cache, Babel takes longer than a test may. */
export function warmUpPdfJs(): void {
  beforeAll(async () => {
    await extractPdfBytes(await createPdf(['']));
  }, TRANSFORM_TIMEOUT_MS);
}

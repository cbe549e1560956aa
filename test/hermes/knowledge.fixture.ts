import { createChinesePdf, createPdf } from '../fixtures/pdfFiles';

export async function createPdfFiles() {
  return {
    english: await createPdf(['The rent is due on the first.', '', 'Pets need consent.']),
    chinese: await createChinesePdf(['押金在退租后\n十日内退还。']),
    encrypted: await createPdf(['The gate code is 4417.'], 'sesame'),
  };
}

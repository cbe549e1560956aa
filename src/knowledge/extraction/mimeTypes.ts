export const PDF_MIME = 'application/pdf';
export const PLAIN_TEXT_MIME = 'text/plain';
/** A file with an unknown extension. It is indexed if it decodes as text. */
export const UNKNOWN_MIME = 'application/octet-stream';

const PDF_SIGNATURE = '%PDF-';

const mimeByExtension = new Map([
  ['pdf', PDF_MIME],
  ['md', 'text/markdown'],
  ['markdown', 'text/markdown'],
  ['txt', PLAIN_TEXT_MIME],
  ['text', PLAIN_TEXT_MIME],
  ['log', PLAIN_TEXT_MIME],
  ['csv', 'text/csv'],
]);

/** File providers label Markdown inconsistently, so the type comes from the content and name. */
export function getMimeType(fileName: string, leadingBytes: Uint8Array): string {
  const signature = String.fromCharCode(...leadingBytes.subarray(0, PDF_SIGNATURE.length));
  if (signature === PDF_SIGNATURE) return PDF_MIME;
  const extension = fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
  return mimeByExtension.get(extension) ?? UNKNOWN_MIME;
}

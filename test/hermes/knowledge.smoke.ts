import { toErrorInfo } from '../../src/core';
import { splitIntoChunks } from '../../src/knowledge/chunking/splitIntoChunks';
import { buildKeywordQuery } from '../../src/knowledge/retrieval/keywords';
import { extractPdfBytes, extractTextBytes } from '../support/extractFromBytes';
import { assertEqual, captureError, test } from './harness';
import { createPdfFiles } from './knowledge.fixture';

test('does not evaluate PDF.js before the first PDF', () => {
  assertEqual('pdfjsLib' in globalThis, false);
});

test('extracts the pages of a PDF', async () => {
  const { english } = await createPdfFiles();
  assertEqual(await extractPdfBytes(english), {
    sections: [
      { pageNumber: 1, text: 'The rent is due on the first.' },
      { pageNumber: 3, text: 'Pets need consent.' },
    ],
    emptyPageNumbers: [2],
  });
  assertEqual('pdfjsLib' in globalThis, true);
});

test('extracts Chinese text through a bundled CMap', async () => {
  const { sections } = await extractPdfBytes((await createPdfFiles()).chinese);
  assertEqual(sections[0]?.text, '押金在退租后十日内退还。');
});

test('asks for the password of an encrypted PDF', async () => {
  const { encrypted } = await createPdfFiles();
  const error = await captureError(() => extractPdfBytes(encrypted));
  assertEqual(toErrorInfo(error).code, 'pdf_password_required');
});

test('decrypts a PDF with its password', async () => {
  const { sections } = await extractPdfBytes((await createPdfFiles()).encrypted, 'sesame');
  assertEqual(sections[0]?.text, 'The gate code is 4417.');
});

test('decodes a GB18030 text file', async () => {
  assertEqual(await extractTextBytes(Uint8Array.of(0xd1, 0xba, 0xbd, 0xf0), 'GB18030'), ['押金']);
});

test('keeps an emoji sequence in one chunk', () => {
  const chunks = splitIntoChunks(`${'字'.repeat(198)}👩🏽‍🚀`, { chunkSize: 200, overlapPct: 0 });
  assertEqual(chunks[1], '👩🏽‍🚀');
});

test('builds a keyword query from a mixed-language question', () => {
  assertEqual(buildKeywordQuery('What is the 押金?'), '"押金"');
});

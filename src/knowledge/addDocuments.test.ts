import { createPdf } from '../../test/fixtures/pdfFiles';
import { indexFiles, seedKnowledgeBase } from '../../test/support/seedKnowledgeBase';
import { setUpKnowledgeBase } from '../../test/support/setUpKnowledgeBase';
import { addDocuments, addPastedText } from './addDocuments';
import { rebuildIndex, retryDocument } from './indexingCommands';

const lease = { name: 'Lease.txt', contents: 'The deposit is returned within ten days.' };
const OVER_LIMIT_BYTE_COUNT = 20 * 1024 * 1024 + 1;

test('skips a file whose hash is already in the folder', async () => {
  const { services, folderId } = await setUpKnowledgeBase({ files: [lease] });

  const skippedFiles = await indexFiles(services, folderId, [{ ...lease, name: 'Copy.txt' }]);

  expect(skippedFiles).toMatchObject([
    { name: 'Copy.txt', error: { code: 'document_duplicate', values: { name: 'Lease.txt' } } },
  ]);
});

test('keeps no file of a skipped duplicate', async () => {
  const { services } = await setUpKnowledgeBase({ files: [lease, lease] });

  expect(await services.fileSystem.listDirectory('documents')).toHaveLength(1);
  expect(await services.fileSystem.listDirectory('tmp')).toEqual([]);
});

test('accepts the same file in another folder', async () => {
  const { services } = await setUpKnowledgeBase({ files: [lease] });

  expect(await indexFiles(services, await seedKnowledgeBase(services), [lease])).toEqual([]);
});

test('refuses a file over 20 MB before reading it', async () => {
  const { services, folderId } = await setUpKnowledgeBase();
  const file = { name: 'Atlas.pdf', byteCount: OVER_LIMIT_BYTE_COUNT, copyTo: jest.fn() };

  const [skippedFile] = await addDocuments(services, folderId, [file]);

  expect(skippedFile?.error.code).toBe('document_too_large');
  expect(file.copyTo).not.toHaveBeenCalled();
});

test('refuses a file over 20 MB whose size the picker does not report', async () => {
  const { services, folderId } = await setUpKnowledgeBase();
  const contents = new Uint8Array(OVER_LIMIT_BYTE_COUNT);

  const [skippedFile] = await indexFiles(services, folderId, [
    { name: 'Atlas.pdf', contents, byteCount: null },
  ]);

  expect(skippedFile?.error.code).toBe('document_too_large');
});

test.each([
  ['Empty.txt', '', 'no_text_found'],
  ['Blank.md', ' \n\n', 'no_text_found'],
  ['Broken.pdf', 'not a PDF', 'pdf_damaged'],
  ['Report.docx', Uint8Array.of(0x50, 0x4b, 3, 4, 0, 0xff), 'document_unsupported'],
  ['Legacy.txt', Uint8Array.of(0xd1, 0xba, 0xbd, 0xf0), 'encoding_invalid'],
])('names why %s failed and still indexes the next file', async (name, contents, code) => {
  const { getDocuments } = await setUpKnowledgeBase({ files: [{ name, contents }, lease] });

  expect(await getDocuments()).toMatchObject([
    { state: 'error', error: { code } },
    { state: 'ready' },
  ]);
});

test('gives a scanned PDF the error "no text found"', async () => {
  const { getDocuments } = await setUpKnowledgeBase({
    files: [{ name: 'Scan.pdf', contents: await createPdf(['']) }],
  });

  expect(await getDocuments()).toMatchObject([
    { state: 'error', error: { code: 'no_text_found', detail: 'no text found' } },
  ]);
});

test('recognises a PDF without an extension', async () => {
  const contents = await createPdf(['Pets need consent.']);
  const { retrieveCitations } = await setUpKnowledgeBase({
    files: [{ name: 'download', contents }],
  });

  expect(await retrieveCitations('pets consent')).toMatchObject([{ text: 'Pets need consent.' }]);
});

test('cites the page of a PDF', async () => {
  const contents = await createPdf(['Rent is due monthly.', 'Pets need consent.']);
  const { retrieveCitations } = await setUpKnowledgeBase({
    files: [{ name: 'Lease.pdf', contents }],
  });

  expect(await retrieveCitations('pets consent')).toMatchObject([
    { pageNumber: 2, text: 'Pets need consent.' },
  ]);
});

test('indexes a GB2312 file once its encoding is chosen', async () => {
  const files = [{ name: 'Legacy.txt', contents: Uint8Array.of(0xd1, 0xba, 0xbd, 0xf0) }];
  const { services, getDocuments, retrieveCitations } = await setUpKnowledgeBase({ files });
  const [document] = await getDocuments();

  await retryDocument(services, document!.id, { encoding: 'GB18030' });
  await services.indexingQueue.waitUntilIdle();

  expect(await retrieveCitations('押金')).toMatchObject([{ text: '押金' }]);
});

test('rebuilds an unlocked PDF without asking for its password again', async () => {
  const files = [{ name: 'Payslip.pdf', contents: await createPdf(['Net pay 2,100'], 'sesame') }];
  const { services, folderId, getDocuments } = await setUpKnowledgeBase({ files });
  const [document] = await getDocuments();
  await retryDocument(services, document!.id, { password: 'sesame' });
  await services.indexingQueue.waitUntilIdle();

  await rebuildIndex(services, folderId);
  await services.indexingQueue.waitUntilIdle();

  expect(await getDocuments()).toMatchObject([{ state: 'ready', chunkCount: 1 }]);
});

test('names pasted text after its first line', async () => {
  const { services, folderId, getDocuments } = await setUpKnowledgeBase();

  await addPastedText(services, folderId, { name: ' ', text: '\nMoving day\nThe van comes at 9.' });

  expect(await getDocuments()).toMatchObject([{ name: 'Moving day', isPasted: true }]);
});

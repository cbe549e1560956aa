import { createChinesePdf, createGarbledPdf, createPdf } from '../../../test/fixtures/pdfFiles';
import { extractPdfBytes } from '../../../test/support/extractFromBytes';

test('numbers each section with its page', async () => {
  const { sections } = await extractPdfBytes(
    await createPdf(['Rent is due.', 'Pets need consent.'])
  );

  expect(sections).toEqual([
    { pageNumber: 1, text: 'Rent is due.' },
    { pageNumber: 2, text: 'Pets need consent.' },
  ]);
});

test('reports the pages without text', async () => {
  const { emptyPageNumbers } = await extractPdfBytes(await createPdf(['', 'Rent is due.', '']));

  expect(emptyPageNumbers).toEqual([1, 3]);
});

test('reads Chinese text in a predefined encoding', async () => {
  const { sections } = await extractPdfBytes(await createChinesePdf(['押金在十日内退还。']));

  expect(sections).toEqual([{ pageNumber: 1, text: '押金在十日内退还。' }]);
});

test('refuses a text layer that maps to no characters', async () => {
  await expect(extractPdfBytes(await createGarbledPdf())).rejects.toMatchObject({
    code: 'pdf_text_garbled',
  });
});

test.each([
  [undefined, 'pdf_password_required'],
  ['guess', 'pdf_password_wrong'],
])('rejects an encrypted PDF given the password %s with %s', async (password, code) => {
  const bytes = await createPdf(['Secret'], 'sesame');

  await expect(extractPdfBytes(bytes, password)).rejects.toMatchObject({ code });
});

test('reports a truncated file as damaged', async () => {
  const bytes = await createPdf(['Rent is due.']);

  await expect(extractPdfBytes(bytes.slice(0, 60))).rejects.toMatchObject({ code: 'pdf_damaged' });
});

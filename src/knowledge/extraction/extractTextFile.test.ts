import { createMemoryFile, extractTextBytes } from '../../../test/support/extractFromBytes';
import { listEncodingSamples } from './encodingSamples';

const GB2312_BYTES = Uint8Array.of(0xd1, 0xba, 0xbd, 0xf0);

/** Spans several slices in every encoding. */
const longText = Array.from({ length: 9000 }, (_, index) => `Clause ${index}\n押金 café 𠮷。`).join(
  '\n\n'
);

test.each([
  ['CRLF line endings', Buffer.from(longText.replaceAll('\n', '\r\n'))],
  ['CR line endings', Buffer.from(longText.replaceAll('\n', '\r'))],
  ['a UTF-8 byte order mark', Buffer.from(`\ufeff${longText}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${longText}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${longText}`, 'utf16le').swap16()],
])('gives the same sections with %s', async (_variant, bytes) => {
  expect(await extractTextBytes(bytes)).toEqual(await extractTextBytes(Buffer.from(longText)));
});

test('loses no text between sections', async () => {
  const sections = await extractTextBytes(Buffer.from(longText));

  expect(sections.length).toBeGreaterThan(1);
  expect(sections.join('\n\n')).toBe(longText);
});

test('reads a CRLF that is split between two slices as one line ending', async () => {
  const sections = await extractTextBytes(Buffer.from(`${'a'.repeat(128 * 1024 - 1)}\r\nb`));

  expect(sections.at(-1)?.slice(-3)).toBe('a\nb');
});

test('refuses GB2312 bytes read as UTF-8', async () => {
  await expect(extractTextBytes(GB2312_BYTES)).rejects.toMatchObject({ code: 'encoding_invalid' });
});

test('refuses UTF-16 without a byte order mark', async () => {
  await expect(extractTextBytes(Buffer.from('Rent', 'utf16le'))).rejects.toMatchObject({
    code: 'encoding_invalid',
  });
});

test('drops a stray U+0000', async () => {
  expect(await extractTextBytes(Buffer.from('Rent\0 is due.'))).toEqual(['Rent is due.']);
});

test('offers a readable sample in the right encoding', async () => {
  const samples = await listEncodingSamples(createMemoryFile(GB2312_BYTES));

  expect(samples).toContainEqual({ encoding: 'GB18030', text: '押金' });
});

test('offers no encoding in which the bytes are invalid', async () => {
  const samples = await listEncodingSamples(createMemoryFile(Buffer.from('Un café', 'latin1')));

  expect(samples.map(sample => sample.encoding)).toEqual([
    'Windows-1252',
    'Windows-1250',
    'Windows-1251',
  ]);
});

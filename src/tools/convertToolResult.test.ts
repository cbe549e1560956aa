import { createTestStorage } from '../../test/support/createTestStorage';
import type { JsonObject } from '../core';
import { encodePng } from '../imageFiles';
import { convertToolResult } from './convertToolResult';

const png = Buffer.from(encodePng({ width: 2, height: 1, data: new Uint8Array(8) }));
const image = { type: 'image', mimeType: 'image/png', data: png.toString('base64') };

async function convertItems(result: JsonObject) {
  return (await convertToolResult(createTestStorage().fileSystem, result)).items;
}

test.each([
  [
    { type: 'text', text: 'Done', annotations: {} },
    { type: 'text', text: 'Done' },
  ],
  [
    { type: 'resource_link', uri: 'file:///a', name: 'A' },
    { type: 'resource', uri: 'file:///a', name: 'A', text: '' },
  ],
  [
    { type: 'resource', resource: { uri: 'file:///a', text: 'Hello' } },
    { type: 'resource', uri: 'file:///a', name: '', text: 'Hello' },
  ],
  [
    { type: 'resource', resource: { uri: 'file:///a', blob: 'AAAA' } },
    { type: 'resource', uri: 'file:///a', name: '', text: '' },
  ],
  [
    { type: 'audio', data: 'AAAA' },
    { type: 'unsupported', contentType: 'audio' },
  ],
  [
    { type: 'image', mimeType: 'image/svg+xml', data: 'PHN2Zy8+' },
    { type: 'unsupported', contentType: 'image/svg+xml' },
  ],
  [null, { type: 'unsupported', contentType: 'unknown' }],
])('converts the content %j', async (content, expectedItem) => {
  expect(await convertItems({ content: [content] })).toEqual([expectedItem]);
});

test('writes an image to a file', async () => {
  const { fileSystem } = createTestStorage();

  const { items, imagePaths } = await convertToolResult(fileSystem, { content: [image] });

  expect(items).toEqual([{ type: 'image', imageIndex: 0, width: 2, height: 1 }]);
  expect(await Promise.all(imagePaths.map(fileSystem.readBase64))).toEqual([image.data]);
});

test('omits the ninth image', async () => {
  const items = await convertItems({ content: Array(9).fill(image) });

  expect(items.slice(7).map(item => item.type)).toEqual(['image', 'unsupported']);
});

test('uses structured content when there is no text', async () => {
  expect(await convertItems({ content: [], structuredContent: [1, 2] })).toEqual([
    { type: 'structured', text: '[1,2]' },
  ]);
});

test('does not repeat structured content beside its text', async () => {
  const content = [{ type: 'text', text: '[1,2]' }];

  expect(await convertItems({ content, structuredContent: [1, 2] })).toEqual(content);
});

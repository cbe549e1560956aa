import { z } from 'zod';

import { TEMPORARY_DIRECTORY, type JsonObject, type ToolResultItem } from '../core';
import { saveBase64Image } from '../imageFiles';
import type { FileSystem } from '../platform';

const MAX_IMAGE_COUNT = 8;

const optionalText = z.string().catch('');

const contentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({ type: z.literal('image'), data: z.string(), mimeType: z.string().catch('image') }),
  z.object({ type: z.literal('resource_link'), uri: z.string(), name: optionalText }),
  z.object({
    type: z.literal('resource'),
    resource: z.object({ uri: z.string(), text: optionalText }),
  }),
]);

const unknownContentSchema = z.object({ type: z.string() }).catch({ type: 'unknown' });

/** Converts a `tools/call` result. Its images are written to temporary files. */
export async function convertToolResult(
  fileSystem: FileSystem,
  { content, structuredContent = null }: JsonObject
): Promise<{ items: ToolResultItem[]; imagePaths: string[] }> {
  const items: ToolResultItem[] = [];
  const imagePaths: string[] = [];

  /** The tool has already run, so an image that cannot be stored must not lose the other items. */
  async function convertImage(base64: string, mimeType: string): Promise<ToolResultItem> {
    const image =
      imagePaths.length < MAX_IMAGE_COUNT &&
      (await saveBase64Image(fileSystem, base64, TEMPORARY_DIRECTORY).catch(() => null));
    if (!image) return { type: 'unsupported', contentType: mimeType };
    imagePaths.push(image.path);
    return {
      type: 'image',
      imageIndex: imagePaths.length - 1,
      width: image.width,
      height: image.height,
    };
  }

  async function convertContent(value: unknown): Promise<ToolResultItem> {
    const item = contentSchema.safeParse(value).data;
    switch (item?.type) {
      case 'text':
        return item;
      case 'image':
        return convertImage(item.data, item.mimeType);
      case 'resource_link':
        return { type: 'resource', uri: item.uri, name: item.name, text: '' };
      case 'resource':
        return { type: 'resource', name: '', ...item.resource };
      default:
        return { type: 'unsupported', contentType: unknownContentSchema.parse(value).type };
    }
  }

  for (const value of Array.isArray(content) ? content : [])
    items.push(await convertContent(value));

  // Servers repeat structured content as text for older clients, so it is only used on its own.
  if (structuredContent !== null && !items.some(item => item.type === 'text')) {
    items.push({ type: 'structured', text: JSON.stringify(structuredContent) });
  }
  return { items, imagePaths };
}

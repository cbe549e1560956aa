import { createReadStream, createWriteStream, existsSync, mkdirSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';

/** PUT stores a picked file at `filePath`. GET serves it to an `Image` or a download. */
export async function transferFile(
  request: IncomingMessage,
  response: ServerResponse,
  filePath: string
): Promise<void> {
  if (request.method === 'PUT') {
    mkdirSync(dirname(filePath), { recursive: true });
    await pipeline(request, createWriteStream(filePath));
    response.writeHead(204).end();
  } else if (existsSync(filePath)) {
    // Browsers detect an image's format from its bytes, and never run this type as a page.
    response.writeHead(200, { 'content-type': 'application/octet-stream' });
    await pipeline(createReadStream(filePath), response);
  } else {
    response.writeHead(404).end();
  }
}

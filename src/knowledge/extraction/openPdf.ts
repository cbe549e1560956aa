import { toUint8Array } from 'js-base64';

import { AppError } from '../../core';
import { installPdfGlobals } from './installPdfGlobals';

/** Serves the character maps without which some Chinese PDFs appear to have no text. */
class BundledCMapFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const { cMapsByFileName } = await import('./cMaps');
    const base64 = cMapsByFileName[filename];
    if (!base64) throw new AppError('not_found', `filename ${filename} is not a bundled CMap`);
    return toUint8Array(base64);
  }
}

/** Returns a PDF.js loading task. PDF.js is large, so it is evaluated only on first use. */
export async function openPdf(bytes: Uint8Array, password: string | undefined) {
  await installPdfGlobals();
  const { getDocument, VerbosityLevel } = await import('unpdf/pdfjs');
  return getDocument({
    data: bytes,
    password,
    verbosity: VerbosityLevel.ERRORS,
    useWorkerFetch: false,
    useWasm: false,
    useSystemFonts: true,
    disableFontFace: true,
    cMapPacked: true,
    BinaryDataFactory: BundledCMapFactory,
  });
}

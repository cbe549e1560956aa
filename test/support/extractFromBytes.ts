import type { DocumentSection } from '../../src/core';
import type { ExtractionOptions } from '../../src/knowledge/extraction/extractionOptions';
import { extractPdf } from '../../src/knowledge/extraction/extractPdf';
import { extractTextFile } from '../../src/knowledge/extraction/extractTextFile';
import type { SourceFile } from '../../src/knowledge/extraction/sourceFile';

export function createMemoryFile(bytes: Uint8Array): SourceFile {
  return {
    byteCount: bytes.length,
    readRange: ({ offset, length }) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

export async function extractPdfBytes(bytes: Uint8Array, password?: string) {
  const sections: DocumentSection[] = [];
  const emptyPageNumbers = await extractPdf(
    createMemoryFile(bytes),
    password,
    collectInto(sections)
  );
  return { sections, emptyPageNumbers };
}

export async function extractTextBytes(bytes: Uint8Array, encoding = 'UTF-8'): Promise<string[]> {
  const sections: DocumentSection[] = [];
  await extractTextFile(createMemoryFile(bytes), encoding, collectInto(sections));
  return sections.map(section => section.text);
}

function collectInto(sections: DocumentSection[]): ExtractionOptions {
  return {
    onSection(section) {
      sections.push(section);
      return Promise.resolve();
    },
  };
}

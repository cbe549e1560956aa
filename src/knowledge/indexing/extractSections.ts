import { AppError, hasErrorCode, type KnowledgeDocument } from '../../core';
import type { ExtractionOptions } from '../extraction/extractionOptions';
import { extractPdf } from '../extraction/extractPdf';
import { extractTextFile } from '../extraction/extractTextFile';
import { PDF_MIME, UNKNOWN_MIME } from '../extraction/mimeTypes';
import { openSourceFile, type SourceFile } from '../extraction/sourceFile';
import type { IndexingDependencies, IndexingJob } from './indexingJob';

/** Stores the text of the document's file, so that no later step needs the file or its password. */
export async function extractSections(
  { database, fileSystem }: IndexingDependencies,
  job: IndexingJob
): Promise<Pick<KnowledgeDocument, 'sectionCount' | 'emptyPageNumbers'>> {
  const { document, signal, onProgress } = job;
  await database.execute('DELETE FROM documentSections WHERE documentId = ?', [document.id]);
  let sectionCount = 0;
  const emptyPageNumbers = await extractFile(openSourceFile(fileSystem, document), job, {
    signal,
    onProgress: (completedCount, totalCount) =>
      onProgress({ step: 'extracting', completedCount, totalCount }),
    onSection: async ({ pageNumber, text }) => {
      await database.execute(
        'INSERT INTO documentSections (documentId, ordinal, pageNumber, text) VALUES (?, ?, ?, ?)',
        [document.id, sectionCount, pageNumber, text]
      );
      sectionCount++;
    },
  });
  if (sectionCount === 0) throw new AppError('no_text_found', 'no text found');
  return { sectionCount, emptyPageNumbers };
}

/** Returns the numbers of the pages without text. */
async function extractFile(
  file: SourceFile,
  { document, password }: IndexingJob,
  options: ExtractionOptions
): Promise<number[]> {
  if (document.mime === PDF_MIME) return extractPdf(file, password, options);
  try {
    await extractTextFile(file, document.encoding, options);
    return [];
  } catch (error) {
    const isBinaryFile = document.mime === UNKNOWN_MIME && hasErrorCode(error, 'encoding_invalid');
    throw isBinaryFile ? new AppError('document_unsupported', error.message) : error;
  }
}

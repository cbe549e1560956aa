import { sumBy, type KnowledgeBase, type KnowledgeDocument } from '../../core';
import type { SqlExecutor } from '../../database';
import { listDocuments } from '../documentQueries';
import type { ChunkMatch } from './chunkMatch';
import { extractSubjectKeywords } from './summaryRequest';

const MAX_LISTED_NAME_COUNT = 50;

interface ChunkSample {
  matches: ChunkMatch[];
  /** A description of the sample, followed by the knowledge base's template. */
  template: string;
}

/**
 * Spreads `topK` chunks evenly over the documents whose names contain all `subjectKeywords`.
 * Returns `null` when there is no such document.
 */
export async function sampleChunks(
  database: SqlExecutor,
  { folderId, topK, template }: KnowledgeBase,
  subjectKeywords: readonly string[]
): Promise<ChunkSample | null> {
  const documents = (await listDocuments(database, folderId)).filter(({ name, state }) => {
    const nameKeywords = extractSubjectKeywords(name);
    return state === 'ready' && subjectKeywords.every(keyword => nameKeywords.includes(keyword));
  });
  if (documents.length === 0) return null;

  const documentIndexes = listEvenIndexes(topK, documents.length);
  const matches: ChunkMatch[] = [];
  for (const [index, { id, chunkCount }] of documents.entries()) {
    const sampleCount = documentIndexes.filter(documentIndex => documentIndex === index).length;
    if (sampleCount === 0) continue;
    const documentMatches = await database.selectAll<ChunkMatch>(
      `SELECT rowNumber, NULL AS similarity FROM chunks
       WHERE documentId = ? AND ordinal IN (SELECT value FROM json_each(?)) ORDER BY ordinal`,
      [id, JSON.stringify(listEvenIndexes(sampleCount, chunkCount ?? 0))]
    );
    matches.push(...documentMatches);
  }
  return { matches, template: `${describeSample(documents, matches.length)}\n\n${template}` };
}

/** Returns `count` evenly spaced indexes below `length`, from 0. They repeat if `count` is larger. */
function listEvenIndexes(count: number, length: number): number[] {
  return Array.from({ length: count }, (_, index) => Math.floor((index * length) / count));
}

function describeSample(documents: readonly KnowledgeDocument[], sampleCount: number): string {
  const totalCount = sumBy(documents, ({ chunkCount }) => chunkCount ?? 0);
  // This text joins the template, where braces in a name could form the placeholder.
  const names = documents
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ name }) => `- ${name.replace(/[{}]/g, '')}`);
  return [
    `Below are ${sampleCount} of the ${totalCount} passages in ${documents.length} document(s). If that is only a part, say so, and add that the user can ask about one document by its name or about a topic. The documents include:`,
    ...names,
  ].join('\n');
}

import type { DocumentCitation, RetrievalResult } from '../../core';
import type { SqlExecutor } from '../../database';
import { getKnowledgeOverview } from '../knowledgeOverview';
import { buildQueries } from './buildQueries';
import type { ChunkMatch } from './chunkMatch';
import { rankChunks, type RetrievalDependencies } from './rankChunks';
import { sampleChunks } from './sampleChunks';
import { parseSummaryRequest } from './summaryRequest';

interface RetrievalRequest {
  folderId: string | null;
  question: string;
  /** The user message before `question`, which can name the subject of a follow-up. */
  previousQuestion?: string;
  signal?: AbortSignal;
}

export interface TrialSearchResult {
  citations: DocumentCitation[];
  belowMinScore: DocumentCitation[];
}

/**
 * Searches the folder's documents. Returns `null` when its retrieval is not available, and rejects
 * when the question cannot be embedded.
 */
export async function retrieveChunks(
  dependencies: RetrievalDependencies,
  request: RetrievalRequest
): Promise<RetrievalResult | null> {
  const search = await searchFolder(dependencies, request);
  if (!search) return null;
  const { matches, template, documentCount } = search;
  return {
    citations: await readCitations(dependencies.database, matches),
    template,
    documentCount,
  };
}

/** As `retrieveChunks`, with the nearest chunks below `minScore`, by which a user can tune it. */
export async function runTrialSearch(
  dependencies: RetrievalDependencies,
  request: RetrievalRequest
): Promise<TrialSearchResult> {
  const search = await searchFolder(dependencies, request);
  return {
    citations: await readCitations(dependencies.database, search?.matches ?? []),
    belowMinScore: await readCitations(dependencies.database, search?.belowMinScore ?? []),
  };
}

async function searchFolder(
  dependencies: RetrievalDependencies,
  { folderId, question, previousQuestion = '', signal }: RetrievalRequest
) {
  if (folderId === null) return null;
  const { knowledgeBase, embedModel, status } = await getKnowledgeOverview(
    dependencies.database,
    folderId
  );
  if (status.availability !== 'available') return null;
  const { documentCount } = status;

  // "Summarise these documents" shares no word with any chunk. In `vector` mode, `minScore` decides.
  const summarySubject =
    knowledgeBase.searchMode !== 'vector' && parseSummaryRequest(question, previousQuestion !== '');
  const sample =
    summarySubject && (await sampleChunks(dependencies.database, knowledgeBase, summarySubject));
  if (sample) return { ...sample, belowMinScore: [], documentCount };

  // The model has accepted chunks of chunkSize, whereas a longer query can exceed its input limit.
  const queries = buildQueries(question, previousQuestion, knowledgeBase.chunkSize);
  const ranking = await rankChunks(dependencies, { knowledgeBase, embedModel, queries, signal });
  return { ...ranking, template: knowledgeBase.template, documentCount };
}

type CitationRow = Omit<DocumentCitation, 'kind' | 'similarity'>;

async function readCitations(database: SqlExecutor, matches: readonly ChunkMatch[]) {
  const citations: DocumentCitation[] = [];
  for (const { rowNumber, similarity } of matches) {
    const row = await database.selectFirst<CitationRow>(
      `SELECT documentId, name AS documentName, pageNumber, ordinal AS chunkOrdinal, text
       FROM chunks JOIN documents ON documents.id = chunks.documentId WHERE rowNumber = ?`,
      [rowNumber]
    );
    // The row is absent when its document was deleted during the search.
    if (row) citations.push({ kind: 'document', ...row, similarity });
  }
  return citations;
}

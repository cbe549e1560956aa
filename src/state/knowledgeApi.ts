import type { DocumentSection, KnowledgeDocument, RetrievalStatus } from '../core';
import {
  findDocument,
  findDocumentSection,
  getKnowledgeOverview,
  getRetrievalStatus,
  listDocumentEncodings,
  listDocuments,
  listFolderNames,
  type EncodingSample,
  type KnowledgeOverview,
} from '../knowledge';
import { api, createQueryFn } from './api';

interface SectionRequest {
  documentId: string;
  ordinal: number;
}

/** Deleting or renaming the embedding model or its provider also changes a knowledge base. */
function getKnowledgeBaseTags(folderId: string) {
  return [{ type: 'KnowledgeBase', id: folderId }, 'Model', 'Provider'] as const;
}

const knowledgeApi = api.injectEndpoints({
  endpoints: build => ({
    getRetrievalStatus: build.query<RetrievalStatus, string | null>({
      queryFn: createQueryFn(({ database }, folderId) => getRetrievalStatus(database, folderId)),
      providesTags: (_status, _error, folderId) => (folderId ? getKnowledgeBaseTags(folderId) : []),
    }),
    getKnowledgeOverview: build.query<KnowledgeOverview, string>({
      queryFn: createQueryFn(({ database }, folderId) => getKnowledgeOverview(database, folderId)),
      providesTags: (_overview, _error, folderId) => getKnowledgeBaseTags(folderId),
    }),
    listFolderNames: build.query<string[], string>({
      queryFn: createQueryFn(({ database }, folderId) => listFolderNames(database, folderId)),
      providesTags: ['Folder'],
    }),
    listDocuments: build.query<KnowledgeDocument[], string>({
      queryFn: createQueryFn(({ database }, folderId) => listDocuments(database, folderId)),
      providesTags: (_documents, _error, folderId) => [{ type: 'Document', id: folderId }],
    }),
    findDocument: build.query<KnowledgeDocument | null, string>({
      queryFn: createQueryFn(({ database }, documentId) => findDocument(database, documentId)),
      providesTags: document => [{ type: 'Document', id: document?.folderId }],
    }),
    findDocumentSection: build.query<DocumentSection | null, SectionRequest>({
      queryFn: createQueryFn(({ database }, { documentId, ordinal }) =>
        findDocumentSection(database, documentId, ordinal)
      ),
      keepUnusedDataFor: 0,
    }),
    listDocumentEncodings: build.query<EncodingSample[], string>({
      queryFn: createQueryFn(listDocumentEncodings),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useFindDocumentQuery,
  useFindDocumentSectionQuery,
  useGetKnowledgeOverviewQuery,
  useGetRetrievalStatusQuery,
  useListDocumentEncodingsQuery,
  useListDocumentsQuery,
  useListFolderNamesQuery,
} = knowledgeApi;

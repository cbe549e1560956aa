import {
  findDocument,
  findDocumentSection,
  getKnowledgeOverview,
  getRetrievalStatus,
  listDocumentEncodings,
  listDocuments,
  listFolderNames,
} from '../knowledge';
import { api, createQueryFn } from './api';

/** Deleting or renaming the embedding model or its provider also changes a knowledge base. */
function getKnowledgeBaseTags(folderId: string) {
  return [{ type: 'KnowledgeBase', id: folderId }, 'Model', 'Provider'] as const;
}

const knowledgeApi = api.injectEndpoints({
  endpoints: build => ({
    getRetrievalStatus: build.query({
      queryFn: createQueryFn(({ database }, folderId: string | null) =>
        getRetrievalStatus(database, folderId)
      ),
      providesTags: (_status, _error, folderId) => (folderId ? getKnowledgeBaseTags(folderId) : []),
    }),
    getKnowledgeOverview: build.query({
      queryFn: createQueryFn(({ database }, folderId: string) =>
        getKnowledgeOverview(database, folderId)
      ),
      providesTags: (_overview, _error, folderId) => getKnowledgeBaseTags(folderId),
    }),
    listFolderNames: build.query({
      queryFn: createQueryFn(({ database }, folderId: string) =>
        listFolderNames(database, folderId)
      ),
      providesTags: ['Folder'],
    }),
    listDocuments: build.query({
      queryFn: createQueryFn(({ database }, folderId: string) => listDocuments(database, folderId)),
      providesTags: (_documents, _error, folderId) => [{ type: 'Document', id: folderId }],
    }),
    findDocument: build.query({
      queryFn: createQueryFn(({ database }, documentId: string) =>
        findDocument(database, documentId)
      ),
      providesTags: document => [{ type: 'Document', id: document?.folderId }],
    }),
    findDocumentSection: build.query({
      queryFn: createQueryFn(({ database }, section: { documentId: string; ordinal: number }) =>
        findDocumentSection(database, section.documentId, section.ordinal)
      ),
      keepUnusedDataFor: 0,
    }),
    listDocumentEncodings: build.query({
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

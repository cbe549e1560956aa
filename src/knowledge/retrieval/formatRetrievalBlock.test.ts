import type { DocumentCitation } from '../../core';
import { formatRetrievalBlock } from './formatRetrievalBlock';

function createCitation(fields: Partial<DocumentCitation>): DocumentCitation {
  return {
    kind: 'document',
    documentId: 'id',
    documentName: 'Notes.md',
    pageNumber: null,
    chunkOrdinal: 0,
    similarity: 0.5,
    text: '',
    ...fields,
  };
}

test('numbers the passages with their document and page', () => {
  const citations = [
    createCitation({ documentName: 'Lease.pdf', pageNumber: 3, text: 'Rent is due.' }),
    createCitation({ text: 'Buy boxes.' }),
  ];

  expect(formatRetrievalBlock('Use:\n{{context}}\nEnd', citations)).toBe(
    'Use:\n[1] Lease.pdf, page 3\nRent is due.\n\n[2] Notes.md\nBuy boxes.\nEnd'
  );
});

test('returns no block without passages', () => {
  expect(formatRetrievalBlock('Use: {{context}}', [])).toBe('');
});

test('treats braces and replacement patterns in a passage as data', () => {
  const citations = [createCitation({ text: "{{context}} $& $' $1" })];

  expect(formatRetrievalBlock('<{{context}}>', citations)).toBe(
    "<[1] Notes.md\n{{context}} $& $' $1>"
  );
});

import type { Citation, WebCitation } from '../core';
import type { CitationMarker } from './chatProvider';
import { createEmptyReply, reduceReply } from './chatReply';

const webCitation: WebCitation = { kind: 'web', url: 'https://example.org', title: 'Example' };

function citeContent(
  content: string,
  markers: CitationMarker[],
  earlierCitations: Citation[] = []
) {
  const reply = { ...createEmptyReply(earlierCitations), content };
  const citations = [webCitation, webCitation];
  return reduceReply(reply, { type: 'search_results', citations, markers, suggestions: [] })
    .content;
}

test('inserts markers in text order, whatever order they arrive in', () => {
  const markers = [
    { contentIndex: 9, citationIndex: 1 },
    { contentIndex: 9, citationIndex: 0 },
    { contentIndex: 4, citationIndex: 1 },
  ];

  expect(citeContent('One. Two. End', markers)).toBe('One.[2] Two.[1][2] End');
});

test('numbers web citations after the citations that the reply started with', () => {
  expect(citeContent('One.', [{ contentIndex: 4, citationIndex: 0 }], [webCitation])).toBe(
    'One.[2]'
  );
});

test('inserts no marker in a code block or on its closing fence', () => {
  const markers = [6, 10, 15].map(contentIndex => ({ contentIndex, citationIndex: 0 }));

  expect(citeContent('```\nls\n```\nDone', markers)).toBe('```\nls\n```\nDone[1]');
});

test('does not change the previous reply', () => {
  const reply = createEmptyReply();

  reduceReply(reply, { type: 'tool_call', toolCall: { id: '1', name: 'a', argumentsJson: '{}' } });

  expect(reply.toolCalls).toEqual([]);
});

import { parseSummaryRequest } from './summaryRequest';

test.each([
  'Summarise these documents',
  'What are the key points?',
  'Quiz me on these documents',
  'Give me a short overview of all my PDFs',
  '总结这些文档',
  '有哪些要点？',
  '根据这些文档考考我',
  '请帮我概括一下这份资料的主要内容',
])('"%s" is about the whole folder', question => {
  expect(parseSummaryRequest(question, false)).toEqual([]);
});

test.each([
  ['Summarize Lecture 3.pdf', ['lecture', '3']],
  ['总结一下租房合同', ['租房', '房合', '合同']],
])('"%s" names its subject', (question, expectedKeywords) => {
  expect(parseSummaryRequest(question, false)).toEqual(expectedKeywords);
});

test('an ordinary question is no request for a summary', () => {
  expect(parseSummaryRequest('Which documents mention pets?', false)).toBeNull();
});

test('a follow-up without a subject is about the conversation', () => {
  expect(parseSummaryRequest('Summarise that', true)).toBeNull();
});

test('a follow-up that mentions the documents is about the whole folder', () => {
  expect(parseSummaryRequest('Summarise these documents', true)).toEqual([]);
});

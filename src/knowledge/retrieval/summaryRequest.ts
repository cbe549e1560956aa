import { extractKeywords } from './keywords';

const summaryPattern =
  /\b(?:summari[sz]e|summary|overview|quiz|(?:key|main) (?:points|ideas|topics))\b|总结|概括|概述|摘要|要点|主要内容|考考/gi;
const documentNounPattern = /\b(?:document|doc|file|pdf|folder)s?\b|文档|文件夹?|资料/gi;
const fillerPattern =
  /\b(?:give|write|brief|briefly|short|each|every)\b|这[些个份篇]|所有|全部|一下|根据|[请帮给有是]/gi;

/**
 * Returns the keywords that say what to summarise, which are none for the whole folder. Returns
 * `null` if `question` asks for no summary, or for one of the conversation, as "Summarise it" does.
 */
export function parseSummaryRequest(question: string, isFollowUp: boolean): string[] | null {
  if (!question.match(summaryPattern)) return null;
  const subjectKeywords = extractSubjectKeywords(question);
  const hasSubject = subjectKeywords.length > 0 || question.match(documentNounPattern) !== null;
  return hasSubject || !isFollowUp ? subjectKeywords : null;
}

/** Returns the keywords of `text` without the words that only phrase a request for a summary. */
export function extractSubjectKeywords(text: string): string[] {
  return extractKeywords(
    text.replace(summaryPattern, ' ').replace(documentNounPattern, ' ').replace(fillerPattern, ' ')
  );
}

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Language } from '../../src/core';
import { retrieveChunks } from '../../src/knowledge';
import type { Services } from '../../src/services';
import { questionsByLanguage } from '../fixtures/relevance/questions';
import { seedKnowledgeBase } from './seedKnowledgeBase';

/** Returns the share of the labelled questions whose passage, one of 200, is in the top 5. */
export async function measureKeywordHitRate(
  services: Services,
  language: Language
): Promise<number> {
  const passagesPath = join(__dirname, `../fixtures/relevance/passages.${language}.txt`);
  const passages = readFileSync(passagesPath, 'utf8').trim().split(/\n+/);
  const folderId = await seedKnowledgeBase(services, {
    settings: { searchMode: 'keyword', topK: 5 },
    files: passages.map((contents, index) => ({ name: `${index}.txt`, contents })),
  });

  const questions = questionsByLanguage[language];
  let hitCount = 0;
  for (const [question, answerPhrase] of questions) {
    const [answer, ...otherAnswers] = passages.filter(passage => passage.includes(answerPhrase));
    if (!answer || otherAnswers.length > 0) {
      throw new Error(`answerPhrase "${answerPhrase}" must occur in exactly one passage`);
    }
    const result = await retrieveChunks(services, { folderId, question });
    if (result?.citations.some(citation => citation.text === answer)) hitCount++;
  }
  return hitCount / questions.length;
}

import type { BranchEntry, MessageGroup } from '../../../chat';
import type { Message } from '../../../core';

interface ReplySection {
  /** The messages whose activity rows share a card. */
  entries: MessageGroup;
  /** The message whose text follows the card. `null` when the section ends with a tool result. */
  bodyId: string | null;
}

/** Starts a new section after each of `assistantMessages` that has text. */
export function splitAfterTexts(
  entries: readonly BranchEntry[],
  assistantMessages: readonly Pick<Message, 'id' | 'content'>[]
): ReplySection[] {
  const hasText = (messageId: string | null) =>
    assistantMessages.some(({ id, content }) => id === messageId && content.trim() !== '');
  const sections: ReplySection[] = [];
  for (const entry of entries) {
    const bodyId = entry.role === 'tool' ? null : entry.id;
    const lastSection = sections.at(-1);
    if (!lastSection || hasText(lastSection.bodyId)) {
      sections.push({ entries: [entry], bodyId });
    } else {
      lastSection.entries.push(entry);
      lastSection.bodyId = bodyId;
    }
  }
  return sections;
}

import type { ChatStreamEvent } from '../chatProvider';

const OPENING_TAG = '<think>';
const CLOSING_TAG = '</think>';

/** `untagged` text is sent as content, but a closing tag can still show that it was reasoning. */
type Section = 'start' | 'before_reasoning' | 'reasoning' | 'untagged' | 'before_answer' | 'answer';

export interface ThinkTagParser {
  parseContent: (text: string) => ChatStreamEvent[];
  /** Takes reasoning that arrived in a field of its own, after which tags are ordinary text. */
  parseReasoning: (text: string) => ChatStreamEvent[];
  /** Returns the text that was held back because it could have been the start of a tag. */
  flushText: () => ChatStreamEvent[];
}

/** Separates a leading `<think>` block from the answer. Tags can span any number of chunks. */
export function createThinkTagParser(): ThinkTagParser {
  let section: Section = 'start';
  let heldText = '';
  let isAtLineStart = true;

  function parseToken(token: string): ChatStreamEvent[] {
    switch (section) {
      case 'reasoning':
        if (token !== CLOSING_TAG) return [{ type: 'reasoning_delta', text: token }];
        section = 'before_answer';
        return [];
      case 'untagged':
        if (token === CLOSING_TAG && isAtLineStart) {
          section = 'before_answer';
          return [{ type: 'content_was_reasoning' }];
        }
        // An opening tag after other text means that the answer is about the tags.
        if (token === OPENING_TAG) section = 'answer';
        isAtLineStart = token.endsWith('\n');
        return [{ type: 'content_delta', text: token }];
      case 'before_reasoning':
      case 'before_answer':
        if (token.trim() === '') return [];
        section = section === 'before_reasoning' ? 'reasoning' : 'answer';
        return parseToken(token.trimStart());
      case 'start':
      case 'answer':
        return [{ type: 'content_delta', text: token }];
    }
  }

  function parseText(text: string): ChatStreamEvent[] {
    return text
      .split(/(<\/?think>)/)
      .filter(Boolean)
      .flatMap(parseToken);
  }

  return {
    parseContent(text) {
      if (text === '') return [];
      heldText += text;
      if (section === 'start') {
        const leadingText = heldText.trimStart();
        if (leadingText.startsWith(OPENING_TAG)) {
          section = 'before_reasoning';
          heldText = leadingText.slice(OPENING_TAG.length);
        } else if (OPENING_TAG.startsWith(leadingText)) {
          return [];
        } else {
          section = 'untagged';
        }
      }
      const completeText = heldText.slice(0, findPartialTagIndex(heldText));
      heldText = heldText.slice(completeText.length);
      return parseText(completeText);
    },
    parseReasoning(text) {
      if (text === '') return [];
      if (section === 'start') section = 'answer';
      return [{ type: 'reasoning_delta', text }];
    },
    flushText: () => parseText(heldText),
  };
}

/** Returns the index of an incomplete tag at the end of `text`, or `text.length`. */
function findPartialTagIndex(text: string): number {
  const index = text.lastIndexOf('<');
  if (index < 0) return text.length;
  const suffix = text.slice(index);
  const isPartial = [OPENING_TAG, CLOSING_TAG].some(
    tag => tag !== suffix && tag.startsWith(suffix)
  );
  return isPartial ? index : text.length;
}

import type { Message, MessageRole } from '../../core';

/** The parts of a stored message that a request is built from. */
export type ContextMessage = Pick<
  Message,
  'role' | 'content' | 'reasoning' | 'images' | 'toolCalls' | 'toolCallId' | 'providerMetadata'
> & {
  /** `null` for a message that exists only in the request. */
  id: string | null;
};

export function createContextMessage(role: MessageRole, content: string): ContextMessage {
  return {
    id: null,
    role,
    content,
    reasoning: '',
    images: [],
    toolCalls: [],
    toolCallId: null,
    providerMetadata: null,
  };
}

/** Joins the non-blank `sections` with blank lines. */
export function joinSections(sections: readonly (string | null | undefined)[]): string {
  return sections.filter(section => section?.trim()).join('\n\n');
}

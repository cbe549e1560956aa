import { findCharacterSummary, replaceMacros } from '../../characters';
import type { Chat, Citation, Message } from '../../core';
import { listBranchMessages } from '../branch';
import type { ChatSetupDependencies } from '../context/chatSetup';
import { joinSections } from '../context/contextMessage';

/** The active branch as the user reads it: with a character's macros replaced. */
interface Transcript {
  title: string;
  characterName: string | null;
  messages: Message[];
}

/** The texts of a transcript that follow the interface language. */
export type TranscriptLabels = Record<'untitled' | 'user' | 'assistant' | 'tool' | 'image', string>;

/** With `limit`, reads only that many of the newest messages. */
export async function loadTranscript(
  { database, getPersona }: ChatSetupDependencies,
  { title, activeLeafId, characterId }: Chat,
  limit?: number
): Promise<Transcript> {
  const messages = await listBranchMessages(database, activeLeafId, limit);
  const character = characterId ? await findCharacterSummary(database, characterId) : null;
  if (!character) return { title, characterName: null, messages };
  const { userName } = getPersona();
  return {
    title,
    characterName: character.name,
    messages: messages.map(message => ({
      ...message,
      content: replaceMacros(message.content, { character, userName, seed: message.id }),
    })),
  };
}

export function formatTranscript(
  { title, characterName, messages }: Transcript,
  labels: TranscriptLabels
): string {
  function getAuthor({ role, modelName, toolRun }: Message): string {
    if (role === 'user') return labels.user;
    if (toolRun) return `${labels.tool}: ${toolRun.toolName}`;
    return characterName ?? modelName ?? labels.assistant;
  }

  const sections = messages.map(message => {
    const body = formatBody(message, labels);
    return body && `## ${getAuthor(message)}\n\n${body}`;
  });
  return `${joinSections([`# ${title || labels.untitled}`, ...sections])}\n`;
}

function formatBody({ content, toolRun, images, citations }: Message, labels: TranscriptLabels) {
  return joinSections([
    ...(toolRun ? [toolRun.argumentsJson, content].map(formatCodeBlock) : [content]),
    images.map(() => `*[${labels.image}]*`).join(' '),
    citations.map((citation, index) => `- [${index + 1}] ${formatSource(citation)}`).join('\n'),
  ]);
}

/** The fence is longer than any run of backticks in `code`, so `code` cannot close it. */
function formatCodeBlock(code: string): string {
  let fence = '```';
  while (code.includes(fence)) fence += '`';
  return code && `${fence}\n${code}\n${fence}`;
}

function formatSource(citation: Citation): string {
  return citation.kind === 'web' ? `${citation.title} <${citation.url}>` : citation.documentName;
}

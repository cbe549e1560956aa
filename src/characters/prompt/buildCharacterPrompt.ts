import type { CharacterFields, LorebookEntry } from '../../core';
import { precedesCharacter } from '../lorebook';
import { activateLorebook } from './activateLorebook';
import { splitExampleDialogue } from './exampleDialogue';
import { hashText, replaceMacros, type MacroContext } from './macros';

const originalMacroPattern = /\{\{original\}\}/gi;
const decoratorLinePattern = /^@@.*(?:\r?\n|$)/gm;

const MAX_LOREBOOK_CONTEXT_RATIO = 0.4;

export interface CharacterPromptInput {
  character: CharacterFields;
  userName: string;
  userDescription: string;
  /** The model's own system prompt. */
  modelPrompt: string | null;
  /** The texts of the latest user and assistant messages, oldest first, with the new one last. */
  recentMessages: readonly string[];
  /** Constant for a chat, such as its id. */
  seed: string;
  /** Caps the lorebook, so that a large one cannot leave no room for the conversation. */
  contextLimit?: number;
}

export interface CharacterPrompt {
  /** The character with its active lorebook entries, and `modelPrompt`. */
  systemPrompt: string;
  /** Labelled conversations to add to the system prompt, in order, while the history leaves room. */
  exampleDialogues: string[];
  /** Follows the history. Empty when the card has none. */
  postHistoryInstructions: string;
}

export function buildCharacterPrompt(input: CharacterPromptInput): CharacterPrompt {
  const { character, userName, recentMessages, seed, contextLimit = Infinity } = input;
  const turnSeed = String(hashText(recentMessages.slice(-2).join()));
  const macroContext: MacroContext = { character, userName, seed, turnSeed };

  function renderSection(text: string): string {
    // Each section has its own seed, so that activating an entry changes no other section's picks.
    const sectionContext = { ...macroContext, seed: `${seed}:${text.length}` };
    return replaceMacros(text.replaceAll('\r\n', '\n'), sectionContext).trim();
  }

  const lorebookEntries = character.characterBook
    ? activateLorebook(character.characterBook, {
        recentMessages,
        macroContext,
        maxTokenCount: contextLimit * MAX_LOREBOOK_CONTEXT_RATIO,
      })
    : [];

  return {
    systemPrompt: listSystemSections(input, lorebookEntries)
      .map(renderSection)
      .filter(section => section !== '')
      .join('\n\n'),
    exampleDialogues: splitExampleDialogue(character.mesExample).map(conversation =>
      renderSection(`Example dialogue:\n${conversation}`)
    ),
    // Keyfold has no post-history instruction of its own for `{{original}}` to stand for.
    postHistoryInstructions: renderSection(
      character.postHistoryInstructions.replace(originalMacroPattern, '')
    ),
  };
}

function listSystemSections(
  { character, userDescription, modelPrompt }: CharacterPromptInput,
  lorebookEntries: readonly LorebookEntry[]
): string[] {
  const cardPrompt = character.systemPrompt.trim() || 'You are {{char}}, talking with {{user}}.';
  const cardPromptParts = cardPrompt.split(originalMacroPattern);
  const hasOriginalMacro = cardPromptParts.length > 1;
  return [
    cardPromptParts.join(modelPrompt ?? ''),
    ...lorebookEntries.filter(precedesCharacter).map(getEntryText),
    character.description,
    addLabel('Personality of {{char}}', character.personality),
    addLabel('Scenario', character.scenario),
    ...lorebookEntries.filter(entry => !precedesCharacter(entry)).map(getEntryText),
    addLabel('About {{user}}', userDescription),
    hasOriginalMacro ? '' : (modelPrompt ?? ''),
  ];
}

function getEntryText(entry: LorebookEntry): string {
  return entry.content.replace(decoratorLinePattern, '');
}

function addLabel(label: string, text: string): string {
  return text.trim() === '' ? '' : `${label}: ${text.trim()}`;
}

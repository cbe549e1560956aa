import type { CharacterFields } from '../../core';

const nameMacroPattern = /\{\{ *(?:char|user) *\}\}|<(?:bot|char|user)>/gi;
const functionMacroPattern =
  /\{\{(?:\/\/|(random|pick|roll|reverse|comment|hidden_key)::?)([^{}]*)\}\}/gi;
const anyMacroPattern = /(\{\{[^{}]*\}\}|<(?:bot|char|user|start)>)/i;
const dicePattern = /^(?:(\d{0,2})d)?([1-9]\d{0,8})([+-]\d{1,9})?$/i;
const optionPattern = /(?:\\,|[^,])+/g;

export interface MacroContext {
  character: Pick<CharacterFields, 'name' | 'nickname'>;
  userName: string;
  /** The same text and seed always give the same `{{pick}}`, `{{random}}` and `{{roll}}` results. */
  seed: string;
  /** Varies `{{random}}` and `{{roll}}`, but not `{{pick}}`, between the requests of one chat. */
  turnSeed?: string;
}

/** Replaces the macros of the version 2 and 3 card specifications, and leaves unknown ones. */
export function replaceMacros(text: string, context: MacroContext): string {
  let macroIndex = 0;
  return replaceNameMacros(text, context).replace(
    functionMacroPattern,
    (macro, name: string | undefined, argument: string) => {
      const stableSeed = `${context.seed}:${macroIndex++}`;
      const varyingSeed = `${stableSeed}:${context.turnSeed ?? ''}`;
      switch (name?.toLowerCase()) {
        case 'pick':
          return selectOption(argument, stableSeed);
        case 'random':
          return selectOption(argument, varyingSeed);
        case 'roll':
          return rollDice(argument, varyingSeed) ?? macro;
        case 'reverse':
          return [...argument].reverse().join('');
        default:
          return '';
      }
    }
  );
}

export function replaceNameMacros(text: string, { character, userName }: MacroContext): string {
  return text.replace(nameMacroPattern, macro =>
    /user/i.test(macro) ? userName : character.nickname || character.name
  );
}

/** Splits `text` for highlighting: the parts at odd indices are macros. */
export function splitAtMacros(text: string): string[] {
  return text.split(anyMacroPattern);
}

/** Options are separated by `::`, or else by commas, with `\,` for a literal comma. */
function selectOption(argument: string, seed: string): string {
  const options = argument.includes('::')
    ? argument.split('::')
    : (argument.match(optionPattern) ?? []);
  const option = options[computeIndex(seed, options.length)] ?? '';
  return option.replaceAll('\\,', ',').trim();
}

/** Accepts `6`, `d6` and `2d6+1`. Returns `null` for any other `formula`. */
function rollDice(formula: string, seed: string): string | null {
  const match = dicePattern.exec(formula.trim());
  if (!match) return null;
  const [, diceCount, sideCount, modifier] = match;
  let total = Number(modifier ?? 0);
  for (let index = 0; index < Number(diceCount || 1); index++) {
    total += 1 + computeIndex(`${seed}:${index}`, Number(sideCount));
  }
  return String(total);
}

function computeIndex(seed: string, count: number): number {
  return hashText(seed) % count;
}

/** FNV-1a with the MurmurHash3 finalizer, without which similar seeds give related results. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

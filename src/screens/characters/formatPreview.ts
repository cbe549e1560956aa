import { replaceMacros, type MacroContext } from '../../characters';

/** Returns a card's text as one paragraph, without macros or the asterisks that mark actions. */
export function formatPreview(
  text: string,
  character: MacroContext['character'],
  userName: string
): string {
  return replaceMacros(text, { character, userName, seed: '' })
    .replaceAll('*', '')
    .replace(/\s+/g, ' ')
    .trim();
}

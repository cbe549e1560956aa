/** Returns the conversations of a card's `mes_example`. Text without `<START>` is one conversation. */
export function splitExampleDialogue(mesExample: string): string[] {
  return mesExample
    .split(/<START>/i)
    .map(conversation => conversation.trim())
    .filter(conversation => conversation !== '');
}

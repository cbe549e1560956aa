export { emptyCharacterFields, listGreetings } from './characterFields';
export {
  findCharacter,
  findCharacterSummary,
  getCharacter,
  listCharacters,
  listRecentCharacters,
} from './characterTable';
export { splitCommaList } from './commaList';
export {
  createCharacter,
  deleteCharacter,
  duplicateCharacter,
  updateCharacter,
  type CharacterDraft,
} from './editCharacters';
export { exportCard, type CardFileFormat } from './exportCard';
export { filterCharacters } from './filterCharacters';
export {
  importCard,
  type CardImportResult,
  type ImportedCard,
  type RejectedCard,
} from './importCard';
export {
  buildCharacterPrompt,
  type CharacterPrompt,
  type CharacterPromptInput,
} from './prompt/buildCharacterPrompt';
export { splitExampleDialogue } from './prompt/exampleDialogue';
export { replaceMacros, splitAtMacros, type MacroContext } from './prompt/macros';

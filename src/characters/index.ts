export { emptyCharacterFields, listGreetings } from './characterFields';
export {
  findCharacter,
  findCharacterSummary,
  getCharacter,
  listCharacters,
  listRecentCharacters,
} from './characterTable';
export { splitCommaList } from './commaList';
export { deleteCharacter } from './deleteCharacter';
export {
  createCharacter,
  duplicateCharacter,
  saveCharacter,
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
export { DEFAULT_SCAN_DEPTH, getEntryTitle } from './lorebook';
export {
  applyEntryForm,
  emptyLorebook,
  emptyLorebookEntry,
  entryFormSchema,
  entryNumberRange,
  filterEntries,
  findUnsupportedKey,
  formatKeys,
  toEntryForm,
  type EntryForm,
  type IndexedEntry,
} from './lorebookEditing';
export { buildCharacterPrompt, type CharacterPrompt } from './prompt/buildCharacterPrompt';
export { pickAvatar } from './pickAvatar';
export { splitExampleDialogue } from './prompt/exampleDialogue';
export { listIgnoredPatternKeys } from './prompt/patternKeys';
export { replaceMacros, splitAtMacros, type MacroContext } from './prompt/macros';

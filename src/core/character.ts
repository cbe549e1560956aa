export type CharacterErrorCode =
  'card_not_recognized' | 'card_format_invalid' | 'card_too_large' | 'card_text_too_large';

/** The `spec` field of a card. A version 1 card has none. */
export type CardSpec = 'v1' | 'chara_card_v2' | 'chara_card_v3';

/** Stored in the card format, with its unknown properties, so that an export loses none. */
export interface LorebookEntry {
  [unknownProperty: string]: unknown;
  keys: string[];
  content: string;
  enabled: boolean;
  insertion_order: number;
  name?: string;
  /** SillyTavern stores an entry's title here instead of in `name`. */
  comment?: string;
  /** The entry is active without a key. */
  constant?: boolean;
  /** One of `secondary_keys`, if there are any, must occur as well as one of `keys`. */
  selective?: boolean;
  secondary_keys?: string[];
  case_sensitive?: boolean;
  priority?: number;
  position?: string;
}

/** A card's `character_book`, stored in the card format like its entries. */
export interface Lorebook {
  [unknownProperty: string]: unknown;
  entries: LorebookEntry[];
  /** How many recent messages are scanned for keys. */
  scan_depth?: number;
  token_budget?: number;
  /** The content of an active entry is scanned for the keys of other entries. */
  recursive_scanning?: boolean;
}

/** What a card says about a character. Texts keep their macros. */
export interface CharacterFields {
  name: string;
  /** Replaces `name` in macros unless it is empty. */
  nickname: string;
  description: string;
  personality: string;
  scenario: string;
  firstMes: string;
  mesExample: string;
  systemPrompt: string;
  postHistoryInstructions: string;
  creatorNotes: string;
  altGreetings: string[];
  tags: string[];
  characterBook: Lorebook | null;
}

export interface Character extends CharacterFields {
  id: string;
  avatarPath: string | null;
  sourceSpec: CardSpec;
  updatedAt: number;
}

/** What lists and chat rows show, without the texts, which can be megabytes long. */
export interface CharacterSummary extends Pick<
  Character,
  'id' | 'name' | 'nickname' | 'avatarPath' | 'tags'
> {
  /** The start of the creator notes, or of the description when there are none. */
  excerpt: string;
}

import {
  modelCapabilities,
  searchModes,
  type CardSpec,
  type ConnectionStatus,
  type DocumentState,
  type MessageRole,
  type MessageState,
} from '../../core';
import { settingRanges } from '../../knowledge';
import { providerPresets } from '../../providers';
import { MAX_TIMESTAMP } from '../archive/format';
import type { Column } from '../tableRules';
import {
  createArrayCheck,
  createEnumCheck,
  createListCheck,
  createObjectCheck,
  createRangeCheck,
  isJsonArray,
  isJsonText,
  type ValueCheck,
} from './valueChecks';

const isObject = createObjectCheck();
const isTextArray = createArrayCheck(isJsonText);
const isErrorInfo = createObjectCheck({ code: isJsonText, detail: isJsonText });
const isTimestamp = createRangeCheck({ min: 0, max: MAX_TIMESTAMP });
const isStatus = createEnumCheck<ConnectionStatus>({ untested: true, ok: true, error: true });
const isCapability = createListCheck(modelCapabilities.map(name => JSON.stringify(name)));
const isProviderType = createListCheck(
  providerPresets.map(({ kind, runnerType }) => JSON.stringify([kind, runnerType]))
);

// One invalid value refuses the whole backup, so a check requires only what the app cannot do
// without, and never a property that an earlier version did not write.
const checksByTable: Record<string, Record<string, ValueCheck>> = {
  providers: {
    kind: kind => isProviderType(`json_array(${kind}, runnerType)`),
    headers: createArrayCheck(createObjectCheck({ name: isJsonText })),
    status: isStatus,
    lastError: isErrorInfo,
  },
  models: {
    caps: createArrayCheck(isCapability),
    extraBody: isObject,
    listedValues: isObject,
    fieldAdjustments: isObject,
  },
  toolServers: { status: isStatus, lastError: isErrorInfo },
  tools: { inputSchema: isObject },
  characters: {
    sourceSpec: createEnumCheck<CardSpec>({ v1: true, chara_card_v2: true, chara_card_v3: true }),
    tags: isTextArray,
    altGreetings: isTextArray,
    characterBook: createObjectCheck({
      entries: createArrayCheck(createObjectCheck({ keys: isJsonArray, content: isJsonText })),
    }),
    originalCard: isObject,
  },
  chats: {
    // The id is also the name of the directory that is deleted with the chat.
    id: id => `length(${id}) = 36 AND ${id} NOT GLOB '*[^0-9a-f-]*'`,
    overrides: isObject,
  },
  messages: {
    role: createEnumCheck<MessageRole>({ system: true, user: true, assistant: true, tool: true }),
    state: createEnumCheck<MessageState>({
      pending: true,
      streaming: true,
      done: true,
      error: true,
      cancelled: true,
    }),
    error: isErrorInfo,
    images: isTextArray,
    imageRequest: createObjectCheck({ prompt: isJsonText }),
    toolCalls: createArrayCheck(createObjectCheck({ name: isJsonText, argumentsJson: isJsonText })),
    toolRun: createObjectCheck({ status: isJsonText, items: createArrayCheck(isObject) }),
    citations: createArrayCheck(isObject),
    searchSuggestions: createArrayCheck(isObject),
    rejectedParameters: isTextArray,
    providerMetadata: isObject,
  },
  knowledgeBases: {
    searchMode: createListCheck(searchModes),
    chunkSize: createRangeCheck(settingRanges.chunkSize),
    overlapPct: createRangeCheck(settingRanges.overlapPct),
    topK: createRangeCheck(settingRanges.topK),
  },
  documents: {
    state: createEnumCheck<DocumentState>({
      queued: true,
      chunking: true,
      embedding: true,
      ready: true,
      error: true,
    }),
    emptyPageNumbers: isJsonArray,
    error: isErrorInfo,
  },
};

/** Returns an SQL condition that is true for a valid value of `column` other than NULL. */
export function createColumnCondition(tableName: string, { name, type }: Column): string {
  const storageClasses = type === 'INTEGER' ? `'integer', 'real'` : `'${type.toLowerCase()}'`;
  const check = name.endsWith('At') ? isTimestamp : checksByTable[tableName]?.[name];
  return `typeof(${name}) IN (${storageClasses}) AND ${check?.(name) ?? 'TRUE'}`;
}

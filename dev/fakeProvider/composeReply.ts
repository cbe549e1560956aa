import { isJsonObject, type JsonObject } from '../../src/core';
import { REASONING_MODEL_ID } from './models';
import type { Conversation, ConversationMessage, FakeReply } from './types';
import { findBestMatch } from './words';

const MAX_QUOTE_LENGTH = 200;

/** A passage of the retrieval block: `[1] Lease.pdf, page 3`, then its text on the next lines. */
const PASSAGE = /^\[(\d+)\] (.+)\n([^]*?)(?=\n\n\[\d+\] |(?![^]))/gm;

const ENGLISH_SAMPLE = `This reply comes from the **fake provider**, so nothing left this computer.

### What a reply can hold

- Lists, *emphasis* and \`inline code\`
- Formulas such as $E = mc^2$

\`\`\`ts
const total = prices.reduce((sum, price) => sum + price, 0);
\`\`\`

| Send | To see |
| --- | --- |
| \`/401\` | A refused key |
| \`/429\` | A rate limit |
| \`/cut\` | A dropped stream |`;

const CHINESE_SAMPLE = `这条回复来自**模拟服务商**，没有任何数据离开这台电脑。

### 回复可以包含

- 列表、*强调*和\`行内代码\`
- 公式，例如圆的面积$S = \\pi r^2$

\`\`\`ts
const total = prices.reduce((sum, price) => sum + price, 0);
\`\`\``;

/** Chooses a reply that exercises whichever features the request has turned on. */
export function composeReply(conversation: Conversation): Partial<FakeReply> {
  const reasoning =
    conversation.modelId === REASONING_MODEL_ID
      ? 'I will check what the conversation provides, then give a short and direct answer.'
      : '';
  return { reasoning, ...composeAnswer(conversation) };
}

function composeAnswer({ messages, tools, searchOn }: Conversation): Partial<FakeReply> {
  const userMessage = messages.findLast(message => message.role === 'user');
  const question = userMessage?.text ?? '';
  const toolResults = messages.slice(messages.findLastIndex(({ role }) => role !== 'tool') + 1);
  if (toolResults.length > 0) return { content: toolResults.map(describeToolResult).join('\n\n') };

  const tool = findBestMatch(question, tools, ({ name, description }) => `${name} ${description}`);
  if (tool) {
    return {
      toolCalls: [{ name: tool.name, arguments: createArguments(tool.inputSchema, question) }],
    };
  }
  const systemText = messages.find(message => message.role === 'system')?.text ?? '';
  const quotations = quotePassages(systemText, question);
  if (quotations) return { content: quotations };
  if (searchOn) return composeSearchAnswer(question);
  if (userMessage?.imageCount) {
    const { imageCount } = userMessage;
    return { content: `I received ${imageCount} ${imageCount === 1 ? 'image' : 'images'}.` };
  }
  return {
    content: /\p{Script=Han}/u.test(question)
      ? `你说：“${shortenText(question)}”\n\n${CHINESE_SAMPLE}`
      : `You said: “${shortenText(question)}”\n\n${ENGLISH_SAMPLE}`,
  };
}

function describeToolResult({ text }: ConversationMessage): string {
  if (text === 'User denied') return 'You denied the tool call, so I did not run it.';
  return `The tool answered:\n\n> ${shortenText(text)}`;
}

function quotePassages(systemText: string, question: string): string {
  const passages = [...systemText.matchAll(PASSAGE)].slice(0, 2);
  const quotations = passages.map(([, number, source, text = '']) => {
    const sentence = findBestMatch(question, text.split(/(?<=[.!?])\s|(?<=[。！？])|\n\n/), String);
    return `**${source}** says: “${shortenText(sentence ?? '')}” [${number}]`;
  });
  return quotations.join('\n\n');
}

function composeSearchAnswer(question: string): Partial<FakeReply> {
  const query = shortenText(question);
  const sources = [
    {
      url: 'https://example.org/guide',
      title: 'example.org',
      citedText: `A guide covers “${query}” step by step.`,
    },
    {
      url: 'https://example.com/news',
      title: 'example.com',
      citedText: 'A recent article adds what changed this year.',
    },
  ];
  const content = sources.map(source => source.citedText).join(' ');
  return { content, sources, searchQueries: [query] };
}

/** Gives each required property of `schema` a value of its type. */
function createArguments(schema: JsonObject, question: string): JsonObject {
  const properties = Object.entries(isJsonObject(schema.properties) ? schema.properties : {});
  const entries = properties
    .filter(([name]) => Array.isArray(schema.required) && schema.required.includes(name))
    .map(
      ([name, property]) =>
        [name, createValue(isJsonObject(property) ? property : {}, question)] as const
    );
  return Object.fromEntries(entries);
}

function createValue(schema: JsonObject, question: string): unknown {
  const choices = schema.examples ?? schema.enum;
  if (Array.isArray(choices)) return choices[0];
  if (schema.format === 'date') return new Date().toISOString().slice(0, 10);
  switch (schema.type) {
    case 'number':
    case 'integer':
      return Math.max(Number(schema.minimum ?? 1), 1);
    case 'boolean':
      return true;
    case 'array':
      return [];
    case 'object':
      return createArguments(schema, question);
    default:
      return shortenText(question);
  }
}

function shortenText(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.length > MAX_QUOTE_LENGTH ? `${line.slice(0, MAX_QUOTE_LENGTH)}…` : line;
}

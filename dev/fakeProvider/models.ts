import type { RemoteModel } from '../../src/providers';

export const FAKE_PROVIDER_KEY = 'sk-keyfold-dev-9fA2';

/** Streams reasoning. On the custom endpoint it rejects sampling values, as newer models do. */
export const REASONING_MODEL_ID = 'demo-reasoner';

/** Its vectors have twice the dimension of the other embedding model's. */
export const LARGE_EMBEDDING_MODEL_ID = 'demo-embedding-large';

const withoutPrices = { inputPricePerMillionTokens: null, outputPricePerMillionTokens: null };

export const fakeModels: readonly RemoteModel[] = [
  {
    remoteId: 'demo-chat',
    displayName: 'Demo Chat',
    caps: ['chat', 'vision', 'tools', 'search'],
    contextLimit: 131_072,
    inputPricePerMillionTokens: 0.3,
    outputPricePerMillionTokens: 2.5,
  },
  {
    remoteId: REASONING_MODEL_ID,
    displayName: 'Demo Reasoner',
    caps: ['chat', 'tools'],
    contextLimit: 1_048_576,
    inputPricePerMillionTokens: 1.25,
    outputPricePerMillionTokens: 10,
  },
  {
    remoteId: 'demo-image',
    displayName: 'Demo Image',
    caps: ['image'],
    contextLimit: 32_768,
    ...withoutPrices,
  },
  {
    remoteId: 'demo-embedding',
    displayName: 'Demo Embedding',
    caps: ['embedding'],
    contextLimit: 8192,
    ...withoutPrices,
  },
  {
    remoteId: LARGE_EMBEDDING_MODEL_ID,
    displayName: 'Demo Embedding Large',
    caps: ['embedding'],
    contextLimit: 8192,
    ...withoutPrices,
  },
];

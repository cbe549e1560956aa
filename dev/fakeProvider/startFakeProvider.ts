import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { PresetId } from '../../src/providers';
import { handleRequest } from './handleRequest';
import { FAKE_PROVIDER_KEY, fakeModels } from './models';
import { createScript, type ScriptControls } from './script';
import type { FakeProviderSettings } from './types';

export interface FakeProvider extends ScriptControls {
  origin: string;
  /** The base URL of the custom endpoint. */
  baseUrl: string;
  /** For each preset, the base URL at which the server behaves as that service does. */
  baseUrls: Record<PresetId, string>;
  apiKey: string;
  settings: FakeProviderSettings;
  close: () => Promise<void>;
}

/** Starts a model server on loopback, on a free port unless `port` is given. */
export async function startFakeProvider({
  port = 0,
  ...initialSettings
}: Partial<FakeProviderSettings> & { port?: number } = {}): Promise<FakeProvider> {
  const settings: FakeProviderSettings = {
    apiKey: FAKE_PROVIDER_KEY,
    models: fakeModels,
    chunkDelayMs: 0,
    embeddingDimension: 768,
    maxEmbeddingInputCount: 100,
    maxEmbeddingInputLength: 32_768,
    imageOrigin: null,
    ...initialSettings,
  };
  const script = createScript();
  const server = createServer((request, response) => {
    void handleRequest({ request, response, script, settings });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    ...script.controls,
    origin,
    baseUrl: `${origin}/v1`,
    baseUrls: {
      custom: `${origin}/v1`,
      gemini: `${origin}/gemini/v1beta`,
      deepseek: `${origin}/deepseek`,
      hugging_face: `${origin}/huggingface/v1`,
      ollama: `${origin}/ollama`,
      lm_studio: `${origin}/lmstudio/v1`,
      llama_cpp: `${origin}/llamacpp/v1`,
      other_runner: `${origin}/llamacpp/v1`,
    },
    apiKey: settings.apiKey,
    settings,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

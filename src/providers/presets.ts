import { AppError, type Provider } from '../core';

export type PresetId =
  | 'gemini'
  | 'deepseek'
  | 'hugging_face'
  | 'ollama'
  | 'lm_studio'
  | 'llama_cpp'
  | 'other_runner'
  | 'custom';

export type ProviderGroup = 'hosted' | 'local_runner' | 'compatible';

export type ProviderType = Pick<Provider, 'kind' | 'runnerType'>;

export interface ProviderPreset extends ProviderType {
  id: PresetId;
  /** Only a hosted provider requires a key. */
  group: ProviderGroup;
  /** The product's name. Empty when the user names the provider. */
  name: string;
  /** The address of a hosted provider. For any other, an example for the field's placeholder. */
  baseUrl: string;
}

export const providerPresets: readonly ProviderPreset[] = [
  {
    id: 'gemini',
    group: 'hosted',
    kind: 'hosted_gemini',
    runnerType: null,
    name: 'Gemini',
    baseUrl: 'https://generativelanguage.googleapis.com/v1beta',
  },
  {
    id: 'deepseek',
    group: 'hosted',
    kind: 'hosted_deepseek',
    runnerType: null,
    name: 'DeepSeek',
    baseUrl: 'https://api.deepseek.com',
  },
  {
    id: 'hugging_face',
    group: 'hosted',
    kind: 'hosted_hf',
    runnerType: null,
    name: 'Hugging Face',
    baseUrl: 'https://router.huggingface.co/v1',
  },
  {
    id: 'ollama',
    group: 'local_runner',
    kind: 'local_runner',
    runnerType: 'ollama',
    name: 'Ollama',
    baseUrl: 'http://192.168.1.20:11434',
  },
  {
    id: 'lm_studio',
    group: 'local_runner',
    kind: 'local_runner',
    runnerType: 'lm_studio',
    name: 'LM Studio',
    baseUrl: 'http://192.168.1.20:1234/v1',
  },
  {
    id: 'llama_cpp',
    group: 'local_runner',
    kind: 'local_runner',
    runnerType: 'llama_cpp',
    name: 'llama.cpp',
    baseUrl: 'http://192.168.1.20:9931/v1',
  },
  {
    id: 'other_runner',
    group: 'local_runner',
    kind: 'local_runner',
    runnerType: 'other',
    name: '',
    baseUrl: 'http://192.168.1.20:8000/v1',
  },
  {
    id: 'custom',
    group: 'compatible',
    kind: 'compatible',
    runnerType: null,
    name: '',
    baseUrl: 'https://llm.example.com/v1',
  },
];

export function getPreset(presetId: string): ProviderPreset {
  const preset = providerPresets.find(({ id }) => id === presetId);
  if (!preset) throw new AppError('not_found', `no preset has id ${presetId}`);
  return preset;
}

export function getProviderPreset({ kind, runnerType }: ProviderType): ProviderPreset {
  const preset = providerPresets.find(
    candidate => candidate.kind === kind && candidate.runnerType === runnerType
  );
  if (!preset) {
    throw new AppError('not_found', `no preset has kind ${kind} and runnerType ${runnerType}`);
  }
  return preset;
}

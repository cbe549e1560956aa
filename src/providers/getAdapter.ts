import type { ProviderAdapter } from './adapter';
import { compatibleAdapter } from './chatCompletions/compatibleAdapter';
import { deepSeekAdapter } from './chatCompletions/deepSeekAdapter';
import { huggingFaceAdapter } from './chatCompletions/huggingFaceAdapter';
import { lmStudioAdapter } from './chatCompletions/lmStudioAdapter';
import { runnerAdapter } from './chatCompletions/runnerAdapter';
import { geminiAdapter } from './gemini/geminiAdapter';
import { ollamaAdapter } from './ollama/ollamaAdapter';
import { getProviderPreset, type PresetId, type ProviderType } from './presets';

const adapters: Record<PresetId, ProviderAdapter> = {
  gemini: geminiAdapter,
  deepseek: deepSeekAdapter,
  hugging_face: huggingFaceAdapter,
  ollama: ollamaAdapter,
  lm_studio: lmStudioAdapter,
  llama_cpp: runnerAdapter,
  other_runner: runnerAdapter,
  custom: compatibleAdapter,
};

export function getAdapter(provider: ProviderType): ProviderAdapter {
  return adapters[getProviderPreset(provider).id];
}

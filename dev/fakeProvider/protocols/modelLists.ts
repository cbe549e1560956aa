import type { RemoteModel } from '../../../src/providers';

/** Returns a service's list entry for `model`, or `null` when that service would not list it. */
export type FormatModel = (model: RemoteModel) => object | null;

export const formatCustomModel: FormatModel = model => ({
  id: model.remoteId,
  name: model.displayName,
  context_length: model.contextLimit,
  architecture: { input_modalities: getInputModalities(model) },
  supported_parameters: [
    ...(model.caps.includes('tools') ? ['tools'] : []),
    ...(model.caps.includes('search') ? ['web_search_options'] : []),
  ],
  pricing: {
    prompt: formatPricePerToken(model.inputPricePerMillionTokens),
    completion: formatPricePerToken(model.outputPricePerMillionTokens),
  },
});

export const formatDeepSeekModel: FormatModel = ({ remoteId, caps }) =>
  caps.includes('chat') ? { id: remoteId } : null;

export const formatHuggingFaceModel: FormatModel = model => {
  if (!model.caps.includes('chat')) return null;
  const hosting = {
    status: 'live',
    context_length: model.contextLimit,
    supports_tools: model.caps.includes('tools'),
    pricing: { input: model.inputPricePerMillionTokens, output: model.outputPricePerMillionTokens },
  };
  const architecture = { input_modalities: getInputModalities(model) };
  return { id: model.remoteId, architecture, providers: [hosting] };
};

export const formatLlamaCppModel: FormatModel = ({ remoteId, caps, contextLimit }) =>
  caps.includes('image') ? null : { id: remoteId, meta: { n_ctx: contextLimit } };

export const formatLmStudioModel: FormatModel = ({ remoteId, caps, contextLimit }) => {
  if (caps.includes('image')) return null;
  const chatType = caps.includes('vision') ? 'vlm' : 'llm';
  return {
    id: remoteId,
    type: caps.includes('embedding') ? 'embeddings' : chatType,
    max_context_length: contextLimit,
    loaded_context_length: Math.min(contextLimit, 16_384),
    capabilities: caps.includes('tools') ? ['tool_use'] : undefined,
  };
};

function getInputModalities({ caps }: RemoteModel): string[] {
  return caps.includes('vision') ? ['text', 'image'] : ['text'];
}

function formatPricePerToken(pricePerMillionTokens: number | null): string | undefined {
  return pricePerMillionTokens === null ? undefined : (pricePerMillionTokens / 1e6).toFixed(12);
}

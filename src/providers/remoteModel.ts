import { modelCapabilities, type ModelCapability } from '../core';
import type { RemoteModel } from './chatProvider';

const DEFAULT_CONTEXT_LIMIT = 32_768;

const EMBEDDING_ID = /embed|minilm|mpnet|\b(bge|gte|e5)\b/i;
const IMAGE_ID = /image|banana|dall-e|flux|stable-diffusion|sdxl|kolors|cogview/i;
const UNSUPPORTED_ID =
  /whisper|transcribe|speech|audio|realtime|moderation|rerank|\b(tts|sora|veo|lyria)\b/i;
const VISION_ID = /vision|llava|pixtral|claude|gemini|vl\b|gpt-(4o|4\.|[5-9])|gemma-?[3-9]\b/i;

/** What a model list says about each capability. An absent or null flag is unknown. */
export type CapabilityFlags = Partial<Record<ModelCapability, boolean | null>>;

export interface ModelMetadata {
  displayName?: string | null;
  flags?: CapabilityFlags;
  contextLimit?: number | null;
  inputPricePerMillionTokens?: number | null;
  outputPricePerMillionTokens?: number | null;
}

/** Completes `metadata` with defaults, and guesses from `remoteId` the flags that it lacks. */
export function createRemoteModel(remoteId: string, metadata: ModelMetadata = {}): RemoteModel {
  return {
    remoteId,
    displayName: metadata.displayName || getDefaultDisplayName(remoteId),
    caps: resolveCapabilities(remoteId, metadata.flags ?? {}),
    contextLimit: metadata.contextLimit || DEFAULT_CONTEXT_LIMIT,
    inputPricePerMillionTokens: metadata.inputPricePerMillionTokens ?? null,
    outputPricePerMillionTokens: metadata.outputPricePerMillionTokens ?? null,
  };
}

/** llama.cpp uses the path of the model file as its id. */
function getDefaultDisplayName(remoteId: string): string {
  return /([^/\\]+)\.gguf$/i.exec(remoteId)?.[1] ?? remoteId;
}

function resolveCapabilities(remoteId: string, flags: CapabilityFlags): ModelCapability[] {
  const embedding = flags.embedding ?? EMBEDDING_ID.test(remoteId);
  const image = flags.image ?? IMAGE_ID.test(remoteId);
  const chat = flags.chat ?? !(embedding || image || UNSUPPORTED_ID.test(remoteId));
  const resolvedFlags: CapabilityFlags = {
    chat,
    vision: chat && (flags.vision ?? VISION_ID.test(remoteId)),
    tools: chat && (flags.tools ?? true),
    search: chat && (flags.search ?? /\bsearch\b/i.test(remoteId)),
    image,
    embedding,
  };
  return modelCapabilities.filter(capability => resolvedFlags[capability]);
}

import { z } from 'zod';

import type { RemoteModel } from '../chatProvider';
import { createRemoteModel, type CapabilityFlags, type ModelMetadata } from '../remoteModel';
import type { ProviderClient } from '../requests/providerClient';
import {
  lenientBoolean,
  lenientNumber,
  lenientString,
  lenientStrings,
  makeLenient,
} from '../responseSchemas';

/** A negative price stands for "varies". */
const lenientPrice = makeLenient(z.coerce.number().nonnegative());

const modalityFields = { input_modalities: lenientStrings, output_modalities: lenientStrings };

/** The fields that a router reports for each of the services that host a model. */
const hostingSchema = z.object({
  status: lenientString,
  context_length: lenientNumber,
  supports_tools: lenientBoolean,
  pricing: makeLenient(
    z.object({
      prompt: lenientPrice,
      completion: lenientPrice,
      input: lenientPrice,
      output: lenientPrice,
    })
  ),
});

const entrySchema = hostingSchema.extend({
  id: z.string().min(1),
  name: lenientString,
  display_name: lenientString,
  context_window: lenientNumber,
  max_context_length: lenientNumber,
  max_model_len: lenientNumber,
  meta: makeLenient(z.object({ n_ctx: lenientNumber })),
  ...modalityFields,
  architecture: makeLenient(z.object(modalityFields)),
  supported_parameters: lenientStrings,
  supported_features: lenientStrings,
  capabilities: makeLenient(
    z.object({
      completion_chat: lenientBoolean,
      function_calling: lenientBoolean,
      vision: lenientBoolean,
    })
  ),
  providers: makeLenient(z.array(hostingSchema)),
});

type Entry = z.infer<typeof entrySchema>;

const entriesSchema = z.array(makeLenient(entrySchema));
const listSchema = z.union([
  z.object({ data: entriesSchema.nullable() }).transform(list => list.data ?? []),
  entriesSchema,
]);

/** Reads `GET /models` with whichever of the common metadata fields the server adds. */
export async function listModels(
  client: ProviderClient,
  defaultContextLimit?: number
): Promise<RemoteModel[]> {
  const entries = await client.requestJson({ path: '/models', purpose: 'model_list' }, listSchema);
  return entries.flatMap(entry =>
    entry ? createRemoteModel(entry.id, readMetadata(entry, defaultContextLimit)) : []
  );
}

function readMetadata(listedEntry: Entry, defaultContextLimit?: number): ModelMetadata {
  const hosting = listedEntry.providers?.find(provider => provider.status === 'live');
  const entry = { ...listedEntry, ...hosting };
  const { pricing } = entry;
  return {
    displayName: entry.display_name ?? entry.name,
    flags: readFlags(entry),
    contextLimit:
      entry.meta?.n_ctx ??
      entry.context_length ??
      entry.context_window ??
      entry.max_context_length ??
      entry.max_model_len ??
      defaultContextLimit,
    inputPricePerMillionTokens: pricing?.input ?? toPricePerMillionTokens(pricing?.prompt),
    outputPricePerMillionTokens: pricing?.output ?? toPricePerMillionTokens(pricing?.completion),
  };
}

function readFlags(entry: Entry): CapabilityFlags {
  const { architecture, capabilities } = entry;
  const inputs = entry.input_modalities ?? architecture?.input_modalities;
  const outputs = entry.output_modalities ?? architecture?.output_modalities;
  const features = entry.supported_parameters ?? entry.supported_features;
  return {
    chat: capabilities?.completion_chat ?? outputs?.includes('text'),
    vision: capabilities?.vision ?? inputs?.includes('image'),
    tools: capabilities?.function_calling ?? entry.supports_tools ?? features?.includes('tools'),
    search: features?.includes('web_search_options'),
    image: outputs?.includes('image'),
    embedding: outputs?.some(output => output.startsWith('embedding')),
  };
}

function toPricePerMillionTokens(pricePerToken: number | null | undefined): number | null {
  // Rounding removes the floating-point error of the multiplication.
  return typeof pricePerToken === 'number' ? Number((pricePerToken * 1e6).toFixed(6)) : null;
}

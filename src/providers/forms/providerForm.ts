import { z } from 'zod';

import {
  appendUrlPath,
  getOrigin,
  parseBaseUrlInput,
  parseHeaderName,
  parseHeaderValue,
  parseKeyInput,
  removeUrlSecrets,
} from '../../http';
import { getAdapter } from '../getAdapter';
import { getProviderPreset, type ProviderPreset, type ProviderType } from '../presets';
import { removeEndpointPath } from '../requests/baseUrl';
import { createTextFieldSchema, displayNameSchema, encodeFieldError } from './fieldSchemas';

/** Contains secrets: never dispatch or log it. */
export interface ProviderForm {
  name: string;
  baseUrl: string;
  apiKey: string;
  headers: { name: string; value: string }[];
}

const headersSchema = z
  .array(
    z.object({
      name: createTextFieldSchema(parseHeaderName),
      value: createTextFieldSchema(parseHeaderValue),
    })
  )
  .superRefine((headers, context) => {
    const names = headers.map(header => header.name.toLowerCase());
    names.forEach((name, index) => {
      if (names.indexOf(name) === index) return;
      const message = encodeFieldError('header_name_duplicate');
      context.addIssue({ code: 'custom', path: [index, 'name'], message });
    });
  });

export function createProviderFormSchema(provider: ProviderType) {
  const requiresKey = getProviderPreset(provider).group === 'hosted';
  return z.object({
    name: displayNameSchema,
    baseUrl: createBaseUrlSchema(provider),
    apiKey: createTextFieldSchema(parseKeyInput).refine(
      apiKey => apiKey !== '' || !requiresKey,
      encodeFieldError('key_required')
    ),
    headers: headersSchema,
  });
}

function createBaseUrlSchema(provider: ProviderType) {
  return createTextFieldSchema(text => {
    const baseUrl = removeEndpointPath(parseBaseUrlInput(text));
    return getAdapter(provider).normalizeBaseUrl?.(baseUrl) ?? baseUrl;
  });
}

export function createProviderForm({ group, name, baseUrl }: ProviderPreset): ProviderForm {
  return { name, baseUrl: group === 'hosted' ? baseUrl : '', apiKey: '', headers: [] };
}

/** Returns the address that a chat will call, without secrets, or `null` for an invalid URL. */
export function getChatUrl(provider: ProviderType, baseUrlText: string): string | null {
  const { data: baseUrl } = createBaseUrlSchema(provider).safeParse(baseUrlText);
  if (!baseUrl) return null;
  return appendUrlPath(removeUrlSecrets(baseUrl), getAdapter(provider).chat.getPath('{model}'));
}

/** Whether saving the validated `form` would send a saved key or header value to another origin. */
export function isKeyMovingToNewOrigin(savedForm: ProviderForm, form: ProviderForm): boolean {
  const savedSecrets = listSecrets(savedForm);
  const keepsSecret = listSecrets(form).some(secret => savedSecrets.includes(secret));
  return keepsSecret && getOrigin(savedForm.baseUrl) !== getOrigin(form.baseUrl);
}

function listSecrets({ apiKey, headers }: ProviderForm): string[] {
  return [apiKey, ...headers.map(header => header.value)].filter(Boolean);
}

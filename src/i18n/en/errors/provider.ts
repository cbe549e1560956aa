import type { ProviderErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const providerErrors: ErrorTexts<ProviderErrorCode> = {
  key_rejected: {
    title: 'Key rejected',
    description:
      '{{host}} answered {{status}}. Check that you copied the whole key and that it is still active.',
  },
  rate_limited: {
    title: 'Rate limited, retry later',
    description: '{{host}} is getting too many requests. Wait a moment, then try again.',
  },
  rate_limited_with_delay: {
    title: 'Rate limited, retry later',
    description: '{{host}} is getting too many requests. Try again in {{retryAfterSeconds}} s.',
  },
  no_credit: {
    title: 'Out of credit',
    description:
      'Your account at {{host}} has no credit left. Top it up, or switch to another model.',
  },
  region_unsupported: {
    title: 'Not available in your region',
    description:
      '{{host}} doesn’t serve your current location. Switch to a model from another provider.',
  },
  context_too_long: {
    title: 'Too long for this model',
    description:
      'Lower the context limit in the model’s settings so that less history is sent, or start a new chat.',
  },
  input_too_large: {
    title: 'Passage too long',
    description:
      'This embedding model can’t take that much text at once. Lower the chunk size in the knowledge base’s settings.',
  },
  model_unknown: {
    title: 'Model not available',
    description:
      '{{host}} doesn’t offer this model. Fetch the provider’s models again, or switch to another one.',
  },
  tools_unsupported: {
    title: 'This model can’t use tools',
    description: 'Turn off Tools in this chat, or switch to another model.',
  },
  vision_unsupported: {
    title: 'This model can’t see images',
    description: 'Turn off Vision in the model’s settings, or switch to another model.',
  },
  embeddings_unsupported: {
    title: 'No embeddings here',
    description:
      '{{host}} doesn’t create embeddings with this model. Choose another embedding model, or turn embeddings on in the server.',
  },
  image_generation_unsupported: {
    title: 'No image generation here',
    description: '{{host}} doesn’t generate images. Choose an image model from another provider.',
  },
  endpoint_not_found: {
    title: 'Nothing at this address',
    description: '{{host}} answered {{status}}. Check the base URL: it often ends in /v1.',
  },
  provider_overloaded: {
    title: 'The provider is busy',
    description: '{{host}} is overloaded or having problems. Try again in a moment.',
  },
  content_blocked: {
    title: 'Blocked by the provider',
    description: 'The content filter of {{host}} refused this request. Reword it and try again.',
  },
  no_image_returned: {
    title: 'No image came back',
    description:
      'The model answered without an image. Reword the prompt, or choose another image model.',
  },
  request_rejected: {
    title: 'Request refused',
    description: '{{host}} answered {{status}}. Its own message is under Details.',
  },
  reply_failed: {
    title: 'Reply failed',
    description: '{{host}} reported an error while answering. Try again.',
  },
  provider_response_invalid: {
    title: 'Unexpected answer',
    description: '{{host}} didn’t answer the way this kind of provider does. Check the base URL.',
  },
  display_name_required: { title: 'Name needed', description: 'Enter a name.' },
  display_name_too_long: { title: 'Name too long', description: 'Use a shorter name.' },
  key_required: { title: 'Key needed', description: 'Enter your API key for this provider.' },
  header_name_duplicate: {
    title: 'Header repeated',
    description: 'This header is already in the list.',
  },
  parameter_out_of_range: {
    title: 'Out of range',
    description: 'Enter a number from {{min, number}} to {{max, number}}.',
  },
  parameter_not_integer: { title: 'Not a whole number', description: 'Enter a whole number.' },
  max_tokens_exceed_context: {
    title: 'No room for your messages',
    description: 'Keep this below the context limit.',
  },
  price_invalid: {
    title: 'Not a price',
    description: 'Enter a price of 0 or more, or leave it empty.',
  },
  extra_body_invalid: {
    title: 'Not a JSON object',
    description: 'Enter a JSON object, such as {"top_k": 40}.',
  },
};

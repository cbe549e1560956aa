import { z } from 'zod';

import { jsonObjectSchema, lenientString } from '../responseSchemas';

/** What Gemini needs back with one of its own replies. */
export const replyMetadataSchema = z.object({
  textSignature: lenientString,
  /** The thought signature of each function call, in call order. */
  callSignatures: z.array(z.string().nullable()).catch([]),
  /** The `toolCall` and `toolResponse` parts of the searches that the model ran by itself. */
  serverToolParts: z.array(jsonObjectSchema).catch([]),
});

export type ReplyMetadata = z.infer<typeof replyMetadataSchema>;

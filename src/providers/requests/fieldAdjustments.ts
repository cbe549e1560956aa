import { hasErrorCode, type JsonObject } from '../../core';

/** Errors that reject these fields can describe the feature without naming the field. */
const FIELD_DESCRIPTIONS: Record<string, RegExp> = {
  reasoning_effort: /reasoning.(effort|value)|not support (thinking|reasoning)/i,
  think: /\bthink(ing)?\b/i,
  includeThoughts: /include.?thoughts|thinking is not/i,
};

/** Applies only while `field` has `rejectedValue`, so that another value is tried again. */
export interface FieldAdjustment {
  field: string;
  /** `null` when the request was rejected for lacking the field. */
  rejectedValue: unknown;
  /** The fields to send instead. Empty to omit `field`. */
  replacement: JsonObject;
}

export function applyAdjustment(fields: JsonObject, adjustment: FieldAdjustment): JsonObject {
  const { [adjustment.field]: value = null, ...otherFields } = fields;
  const isRejected = JSON.stringify(value) === JSON.stringify(adjustment.rejectedValue);
  return isRejected ? { ...otherFields, ...adjustment.replacement } : fields;
}

/** Returns the change that `error` asks for, or `null` when it rejects none of `fields`. */
export function findAdjustment(error: unknown, fields: JsonObject): FieldAdjustment | null {
  if (!hasErrorCode(error, 'request_rejected')) return null;
  if (error.values?.status !== 400 && error.values?.status !== 422) return null;

  if (error.message.includes("reasoning_effort to 'none'")) {
    return {
      field: 'reasoning_effort',
      rejectedValue: fields.reasoning_effort ?? null,
      replacement: { reasoning_effort: 'none' },
    };
  }
  const field = findFirstNamedField(error.message, fields);
  if (!field) return null;
  const rejectedValue = fields[field];
  const isRenamed = field === 'max_tokens' && error.message.includes('max_completion_tokens');
  return {
    field,
    rejectedValue,
    replacement: isRenamed ? { max_completion_tokens: rejectedValue } : {},
  };
}

function findFirstNamedField(message: string, fields: JsonObject): string | undefined {
  const mentions = Object.keys(fields)
    .filter(field => fields[field] !== undefined)
    .map(field => ({ field, index: message.search(getFieldPattern(field)) }))
    .filter(mention => mention.index >= 0);
  return mentions.sort((a, b) => a.index - b.index)[0]?.field;
}

/** Matches `top_p`, `topP` and `Top P` alike. */
function getFieldPattern(field: string): RegExp {
  const words = field.split(/_|(?=[A-Z])/);
  return FIELD_DESCRIPTIONS[field] ?? new RegExp(`\\b${words.join('[_ ]?')}\\b`, 'i');
}

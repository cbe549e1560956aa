import type { JsonObject } from '../../core';
import { applyAdjustment, findAdjustment, type FieldAdjustment } from './fieldAdjustments';

/** The optional fields that the app adds by itself. All others carry a value that the user set. */
const AUTOMATIC_FIELDS = ['stream_options', 'store', 'includeThoughts'];

/** Adjustments are kept per type, because a model can accept a value only without tools. */
export type RequestType = 'chat' | 'chat_with_tools' | 'image';

export interface AdjustmentStore {
  loadAdjustments: () => Promise<FieldAdjustment[]>;
  saveAdjustments: (adjustments: FieldAdjustment[]) => Promise<void>;
}

interface AdjustableRequest<Result> {
  optionalFields: JsonObject;
  store: AdjustmentStore;
  sendRequest: (optionalFields: JsonObject) => Promise<Result>;
  onValueRejected?: (field: string) => void;
}

/**
 * Repeats a request once for each optional field that the provider rejects, and remembers the
 * changes if it then succeeds. A rejected request generated nothing, so repeating it is safe.
 */
export async function sendWithAdjustments<Result>({
  optionalFields,
  store,
  sendRequest,
  onValueRejected,
}: AdjustableRequest<Result>): Promise<Result> {
  const knownAdjustments = await store.loadAdjustments();
  const newAdjustments: FieldAdjustment[] = [];

  async function sendUntilAccepted(fields: JsonObject): Promise<Result> {
    try {
      return await sendRequest(fields);
    } catch (error) {
      const adjustment = findAdjustment(error, fields);
      if (!adjustment || newAdjustments.some(({ field }) => field === adjustment.field))
        throw error;
      newAdjustments.push(adjustment);
      return sendUntilAccepted(applyAdjustment(fields, adjustment));
    }
  }

  const result = await sendUntilAccepted(knownAdjustments.reduce(applyAdjustment, optionalFields));
  if (newAdjustments.length > 0) {
    await store.saveAdjustments([...knownAdjustments, ...newAdjustments]);
  }
  newAdjustments.filter(discardsUserValue).forEach(({ field }) => onValueRejected?.(field));
  return result;
}

function discardsUserValue({ field, rejectedValue, replacement }: FieldAdjustment): boolean {
  const isUserValue = rejectedValue !== null && !AUTOMATIC_FIELDS.includes(field);
  return isUserValue && !Object.values(replacement).includes(rejectedValue);
}

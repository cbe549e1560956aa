/** An id without a version, such as an alias or a future name, counts as the newest generation. */
export function isBeforeGemini3(remoteId: string): boolean {
  return /^gemini-[12]\./.test(remoteId);
}

export function isGemma(remoteId: string): boolean {
  return remoteId.startsWith('gemma-');
}

/** Removes the `models/` prefix that the API's resource names have. */
export function toRemoteId(modelName: string): string {
  return modelName.replace(/^models\//, '');
}

export function getModelName(remoteId: string): string {
  return `models/${toRemoteId(remoteId)}`;
}

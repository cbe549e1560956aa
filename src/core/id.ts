import { v4, v5, v7 } from 'uuid';

export function createId(): string {
  return v4();
}

/** Ids ascend with time, so a bulk insert appends to their index and rewrites few of its pages. */
export function createAscendingId(): string {
  return v7();
}

/** The same `parentId` and `name` give the same id on every install, so refetches and merges agree. */
export function deriveId(parentId: string, name: string): string {
  return v5(name, parentId);
}

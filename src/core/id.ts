import { v4, v5 } from 'uuid';

export function createId(): string {
  return v4();
}

/** The same `parentId` and `name` give the same id on every install, so refetches and merges agree. */
export function deriveId(parentId: string, name: string): string {
  return v5(name, parentId);
}

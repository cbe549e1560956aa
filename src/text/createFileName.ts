import { truncateText } from './truncateText';

const MAX_BASE_NAME_LENGTH = 60;

/** Turns a user's text into a name that no file system reads as a path. */
export function createFileName(text: string, defaultName: string, extension: string): string {
  const safeText = text.replace(/[\s\p{Cc}\\/:*?"<>|.]+/gu, ' ');
  return `${truncateText(safeText, MAX_BASE_NAME_LENGTH).trim() || defaultName}.${extension}`;
}

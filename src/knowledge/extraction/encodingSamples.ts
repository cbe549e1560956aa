import { hasErrorCode, yieldToEventLoop } from '../../core';
import { createSliceDecoder } from './extractTextFile';
import { readSlice, type SourceFile } from './sourceFile';

export const DEFAULT_ENCODING = 'UTF-8';

const selectableEncodings = [
  'GB18030',
  'Big5',
  'Shift_JIS',
  'EUC-KR',
  'Windows-1252',
  'Windows-1250',
  'Windows-1251',
  'UTF-16LE',
  'UTF-16BE',
] as const;

/** The surroundings of the first character outside ASCII, which is where encodings differ. */
const samplePattern = /.{0,20}[\u0080-\uffff].{0,60}/;

export interface EncodingSample {
  encoding: (typeof selectableEncodings)[number];
  text: string;
}

/** Returns a sample for each encoding in which the start of `file` is valid, for the user to judge. */
export async function listEncodingSamples(file: SourceFile): Promise<EncodingSample[]> {
  const slice = await readSlice(file);
  const samples: EncodingSample[] = [];
  for (const encoding of selectableEncodings) {
    try {
      const text = createSliceDecoder(slice, encoding)(slice, slice.length === file.byteCount);
      samples.push({ encoding, text: (samplePattern.exec(text)?.[0] ?? text.slice(0, 80)).trim() });
    } catch (error) {
      if (!hasErrorCode(error, 'encoding_invalid')) throw error;
    }
    await yieldToEventLoop();
  }
  return samples;
}

export interface TextSplitter {
  writeText: (text: string) => void;
  /** Emits the last record, which a server may leave unterminated. */
  flushText: () => void;
}

/** Splits a text stream into its non-blank records, with CRLF and CR converted to LF. */
export function createTextSplitter(
  separator: string,
  onRecord: (record: string) => void
): TextSplitter {
  let pendingText = '';
  let endsWithCarriageReturn = false;

  function emitRecord(record: string) {
    if (record.trim() !== '') onRecord(record);
  }

  return {
    writeText: text => {
      if (text === '') return;
      const continuesLineEnding = endsWithCarriageReturn && text.startsWith('\n');
      endsWithCarriageReturn = text.endsWith('\r');
      const newText = text.slice(continuesLineEnding ? 1 : 0).replace(/\r\n?/g, '\n');
      const records = (pendingText + newText).split(separator);
      pendingText = records.pop() ?? '';
      records.forEach(emitRecord);
    },
    flushText: () => emitRecord(pendingText),
  };
}

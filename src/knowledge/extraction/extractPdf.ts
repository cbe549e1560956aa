import type { PDFDocumentProxy } from 'unpdf/pdfjs';

import { AppError, getErrorMessage, isJsonObject, yieldToEventLoop } from '../../core';
import type { ExtractionOptions } from './extractionOptions';
import { openPdf } from './openPdf';
import { isGarbled, joinPdfLines, type PdfLine } from './pdfText';
import { readAllSlices, type SourceFile } from './sourceFile';

/**
 * Extracts one section per page, and returns the numbers of the pages without readable text.
 * Rejects with `pdf_password_required`, `pdf_password_wrong`, `pdf_damaged` or `pdf_text_garbled`.
 */
export async function extractPdf(
  file: SourceFile,
  password: string | undefined,
  options: ExtractionOptions
): Promise<number[]> {
  const bytes = new Uint8Array(file.byteCount);
  await readAllSlices(file, options.signal, (slice, offset) => bytes.set(slice, offset));
  const loadingTask = await openPdf(bytes, password);
  try {
    return await extractPages(await loadingTask.promise, options);
  } catch (error) {
    throw error instanceof AppError ? error : classifyPdfError(error, password);
  } finally {
    await loadingTask.destroy();
  }
}

async function extractPages(
  pdf: PDFDocumentProxy,
  { signal, onSection, onProgress }: ExtractionOptions
): Promise<number[]> {
  const emptyPageNumbers: number[] = [];
  let hasGarbledPage = false;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    // PDF.js schedules only microtasks, so without this no input is handled until the last page.
    await yieldToEventLoop(signal);
    const text = joinPdfLines(await readLines(pdf, pageNumber));
    const isPageGarbled = isGarbled(text);
    hasGarbledPage ||= isPageGarbled;
    if (text === '' || isPageGarbled) emptyPageNumbers.push(pageNumber);
    else await onSection({ pageNumber, text });
    onProgress?.(pageNumber, pdf.numPages);
  }
  if (hasGarbledPage && emptyPageNumbers.length === pdf.numPages) {
    throw new AppError('pdf_text_garbled', `none of ${pdf.numPages} pages maps to Unicode text`);
  }
  return emptyPageNumbers;
}

async function readLines(pdf: PDFDocumentProxy, pageNumber: number): Promise<PdfLine[]> {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  page.cleanup();

  const lines: PdfLine[] = [];
  let openLine: PdfLine | null = null;
  for (const item of items) {
    if (!('str' in item)) continue;
    if (!openLine) {
      openLine = { text: '', baselineY: item.transform[5] as number };
      lines.push(openLine);
    }
    openLine.text += item.str;
    if (item.hasEOL) openLine = null;
  }
  return lines;
}

function classifyPdfError(error: unknown, password: string | undefined): AppError {
  const detail = getErrorMessage(error);
  const isPasswordError = isJsonObject(error) && error.name === 'PasswordException';
  if (!isPasswordError) return new AppError('pdf_damaged', detail);
  return new AppError(password ? 'pdf_password_wrong' : 'pdf_password_required', detail);
}

import type { KnowledgeErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const knowledgeErrors: ErrorTexts<KnowledgeErrorCode> = {
  document_duplicate: {
    title: 'Duplicate',
    description: 'This folder already has the same document as “{{name}}”, so it was skipped.',
  },
  document_too_large: {
    title: 'Over {{limitMegabytes}} MB',
    description: 'Split this document into files of up to {{limitMegabytes}} MB and add those.',
  },
  document_unsupported: {
    title: 'Unsupported file',
    description: 'Keyfold reads plain text, Markdown and PDF. Export this file as one of those.',
  },
  encoding_invalid: {
    title: 'Unknown encoding',
    description: 'This file isn’t {{encoding}} text. Choose the encoding that it was saved in.',
  },
  no_text_found: {
    title: 'No text found',
    description:
      'This file is empty or holds only pictures. If it’s a scan, run text recognition (OCR) on it and add it again.',
  },
  pdf_damaged: {
    title: 'Damaged PDF',
    description: 'This file is incomplete or isn’t a PDF. Download or export it again.',
  },
  pdf_text_garbled: {
    title: 'Unreadable text',
    description:
      'This PDF’s fonts don’t say which letters they show. Run text recognition (OCR) on it and add it again.',
  },
  pdf_password_required: {
    title: 'Password needed',
    description: 'Enter this PDF’s password so that Keyfold can read its text.',
  },
  pdf_password_wrong: {
    title: 'Wrong password',
    description: 'That password doesn’t open this PDF. Check it and try again.',
  },
  chunk_too_long: {
    title: 'Passage too long',
    description:
      'The embedding model refused a passage of {{length, number}} characters. Lower the chunk size in the knowledge base’s settings, then rebuild the index.',
  },
  dimension_mismatch: {
    title: 'Embedding size changed',
    description:
      'The model returned {{actual}} values per passage, but this index has {{expected}}. Rebuild the index to use it.',
  },
};

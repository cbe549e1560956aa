import type { CharacterErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const characterErrors: ErrorTexts<CharacterErrorCode> = {
  card_not_recognized: {
    title: 'Not a recognised card',
    description: 'This file has no card data.',
  },
  card_format_invalid: {
    title: 'Not a recognised card',
    description: 'This file is neither a PNG nor valid UTF-8 JSON.',
  },
  card_too_large: {
    title: 'Card too large',
    description: 'A card file can be up to {{maxMegabytes}} MB.',
  },
  card_text_too_large: {
    title: 'Card too large',
    description: 'The text of a card can be up to {{maxMegabytes}} MB.',
  },
};

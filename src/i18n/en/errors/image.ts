import type { ImageErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const imageErrors: ErrorTexts<ImageErrorCode> = {
  image_unsupported: {
    title: 'Can’t read this image',
    description: 'Keyfold works with JPEG, PNG, WebP and GIF images.',
  },
  image_too_large: {
    title: 'Image too large',
    description: 'Choose an image of up to {{maxMegabytes}} MB.',
  },
};

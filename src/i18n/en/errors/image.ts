import type { ImageErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const imageErrors: ErrorTexts<ImageErrorCode> = {
  image_unsupported: {
    title: 'Can’t read this image',
    description: 'Keyfold works with JPEG, PNG, WebP and GIF images.',
  },
  image_origin_denied: {
    title: 'Download not allowed',
    description: 'The result is on {{host}}, and nothing was requested from there.',
  },
  image_download_failed: {
    title: 'Can’t download the image',
    description: '{{host}} answered {{status}}. Try again in a moment.',
  },
  image_too_large: {
    title: 'Image too large',
    description: 'Choose an image of up to {{maxMegabytes}} MB.',
  },
};

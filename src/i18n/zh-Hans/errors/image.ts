import type { ImageErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const imageErrors: ErrorTexts<ImageErrorCode> = {
  image_unsupported: {
    title: '无法读取这张图片',
    description: 'Keyfold 支持 JPEG、PNG、WebP 和 GIF 图片。',
  },
  image_too_large: { title: '图片过大', description: '请选择不超过 {{maxMegabytes}} MB 的图片。' },
};

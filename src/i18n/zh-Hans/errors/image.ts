import type { ImageErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const imageErrors: ErrorTexts<ImageErrorCode> = {
  image_unsupported: {
    title: '无法读取这张图片',
    description: 'Keyfold 支持 JPEG、PNG、WebP 和 GIF 图片。',
  },
  image_origin_denied: {
    title: '未允许下载',
    description: '结果位于 {{host}}，Keyfold 没有向它发送任何请求。',
  },
  image_download_failed: {
    title: '无法下载图片',
    description: '{{host}} 返回了 {{status}}。请稍后重试。',
  },
  image_too_large: { title: '图片过大', description: '请选择不超过 {{maxMegabytes}} MB 的图片。' },
};

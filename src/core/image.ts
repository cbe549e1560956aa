export type ImageErrorCode =
  'image_unsupported' | 'image_too_large' | 'image_origin_denied' | 'image_download_failed';

export type ImageShape = 'square' | 'landscape' | 'portrait';

export interface ImageBatchRequest {
  prompt: string;
  modelId: string;
  shape: ImageShape;
  count: number;
}

export interface GeneratedImage {
  id: string;
  /** Shared by the images of one `ImageBatchRequest`. */
  batchId: string;
  /** `null` for an image of the Images tab. Otherwise a message of this chat lists `path`. */
  chatId: string | null;
  modelId: string;
  modelName: string;
  prompt: string;
  path: string;
  /** `width` and `height` are read from the file, and can differ from the requested size. */
  width: number;
  height: number;
  createdAt: number;
}

export type ImageErrorCode = 'image_unsupported' | 'image_too_large';

export interface GeneratedImage {
  id: string;
  chatId: string | null;
  modelId: string;
  prompt: string;
  path: string;
  width: number;
  height: number;
  createdAt: number;
}

export { generateBatch, type ImageDependencies } from './generateBatch';
export { createImageGenerator, IMAGE_DIRECTORY, type ActiveBatch } from './imageGenerator';
export {
  FIRST_HISTORY_CURSOR,
  getHistoryPage,
  getImageOverview,
  MAX_COUNTED_IMAGES,
  type HistoryCursor,
  type HistoryPage,
  type HistorySummary,
} from './imageHistory';
export {
  countMissingImages,
  findImageModel,
  getRequestedModel,
  imageSizes,
  MAX_IMAGE_COUNT,
} from './imageOptions';
export { deleteImageFiles, findImageByPath, imageTable } from './imageTable';
export { createOriginApprovals, type OriginRequest } from './originApprovals';
export { shareImages } from './shareImages';

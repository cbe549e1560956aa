export { concatenateBytes } from './bytes';
export { convertJpegToPng } from './convertJpegToPng';
export { getImageMimeType, readImageInfo } from './imageFormat';
export {
  createPngChunk,
  encodePng,
  isPng,
  readPngChunks,
  removePngMetadata,
  writePngChunks,
  type PngChunk,
} from './png';
export { readPickedFile, type FileSizeLimit } from './readPickedFile';
export { importPhoto, saveBase64Image, saveImageBytes, type StoredImage } from './saveImage';

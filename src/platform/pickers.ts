/** A file that the user chose. Nothing is read until `copyTo` is called. */
export interface PickedFile {
  name: string;
  /** `null` when the file's provider does not report a size. */
  byteCount: number | null;
  /** Copies the file to `destinationPath` in the data directory. Call it at most once. */
  copyTo: (destinationPath: string) => Promise<void>;
}

export interface DocumentPicker {
  /** Offers files of every type. Returns no files when the user cancels. */
  pickFiles: (options: { allowsMultiple: boolean }) => Promise<PickedFile[]>;
}

export interface ImagePickerOptions {
  source: 'library' | 'camera';
  maxCount: number;
  /** Larger images are scaled down to this width and height in pixels. */
  maxDimension: number;
}

export interface ImagePicker {
  /**
   * Returns no files when the user cancels, and rejects with `permission_denied`. A file can still
   * contain location metadata, and its name does not reliably give its format.
   */
  pickImages: (options: ImagePickerOptions) => Promise<PickedFile[]>;
}

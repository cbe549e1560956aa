const FILE_SCHEME = 'file://';

export function toFileUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs accepts a file URI but does not percent-decode it. */
export function fromFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

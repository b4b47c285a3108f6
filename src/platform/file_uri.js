const FILE_SCHEME = 'file://';

/** Encodes each segment, so that `#`, `?` and `%` in a name stay in the path. */
export function toFileUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUri) {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

/** The directories that the app writes to. docs/storage.md describes them. */
export function createStoragePaths({documentDirectory, cacheDirectory}) {
  const libraryDirectory = `${documentDirectory}/library`;
  const documentsDirectory = `${libraryDirectory}/documents`;
  return {
    libraryDirectory,
    documentsDirectory,
    stagingDirectory: `${libraryDirectory}/staging`,
    deviceDirectory: `${documentDirectory}/device`,
    pageCacheDirectory: `${cacheDirectory}/pages`,
    exportDirectory: `${cacheDirectory}/exports`,
    downloadDirectory: `${cacheDirectory}/downloads`,
    getDocumentDirectory: documentId => `${documentsDirectory}/${documentId}`,
    // `fileUri` is relative, because the iOS container path changes on update.
    resolveFileUri: fileUri => `${libraryDirectory}/${fileUri}`,
  };
}

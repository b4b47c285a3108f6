/** A file as the picker and other apps hand it to the importer. */
export function createFakeSourceFile(fileSystem, {name, sizeBytes, readBytes}) {
  return {
    name,
    sizeBytes,
    copyTo: async path => fileSystem.writeAllBytes(path, await readBytes()),
    release: async () => {},
  };
}

/** Wraps a browser `File`. */
export function createBrowserSourceFile(fileSystem, file) {
  return createFakeSourceFile(fileSystem, {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  });
}

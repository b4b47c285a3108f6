/** Saves a file of the fake file system through the browser's downloads. */
export async function downloadFile(fileSystem, {path, fileName, mimeType}) {
  const bytes = await fileSystem.readAllBytes(path);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return true;
}

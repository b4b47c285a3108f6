/** Runs `task(directory)` in a new directory, which is removed afterwards. */
export async function withStagingDirectory({fileSystem, paths, device}, task) {
  const directory = `${paths.stagingDirectory}/${device.createUuid()}`;
  await fileSystem.createDirectory(directory);
  try {
    return await task(directory);
  } finally {
    await fileSystem.remove(directory);
  }
}

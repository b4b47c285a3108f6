/** Creates the directories and removes what an interrupted run left in them. */
export async function prepareStorage({fileSystem, paths}) {
  await fileSystem.createDirectory(paths.documentsDirectory);
  const temporaryDirectories = [
    paths.stagingDirectory,
    paths.exportDirectory,
    paths.downloadDirectory,
  ];
  await Promise.all(
    temporaryDirectories.map(async directory => {
      await fileSystem.remove(directory);
      await fileSystem.createDirectory(directory);
    }),
  );
}

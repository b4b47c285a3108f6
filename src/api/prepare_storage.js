import {removeExpiredExports} from './remove_expired_exports';

/** Creates the directories and removes what an interrupted run left in them. */
export async function prepareStorage({fileSystem, paths}) {
  await fileSystem.createDirectory(paths.documentsDirectory);
  const temporaryDirectories = [
    paths.stagingDirectory,
    paths.downloadDirectory,
  ];
  // On full storage the app must still launch, so that a document can be deleted.
  await Promise.allSettled([
    removeExpiredExports({fileSystem, paths}),
    ...temporaryDirectories.map(async directory => {
      await fileSystem.remove(directory);
      await fileSystem.createDirectory(directory);
    }),
  ]);
}

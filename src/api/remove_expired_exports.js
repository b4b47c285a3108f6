import {DAY_MS} from '../utils/units';

// On Android the receiving app reads a shared file after the share sheet has
// closed. A mail draft can do so hours later.
const SHARED_FILE_LIFETIME_MS = DAY_MS;

/** Removes the staged copies that no other app still reads. */
export async function removeExpiredExports({fileSystem, paths}) {
  await fileSystem.createDirectory(paths.exportDirectory);
  const entries = await fileSystem.listDirectory(paths.exportDirectory);
  await Promise.all(
    entries
      .filter(
        entry => Date.now() - entry.modifiedAtMs > SHARED_FILE_LIFETIME_MS,
      )
      .map(entry => fileSystem.remove(entry.path)),
  );
}

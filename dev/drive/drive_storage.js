/** The files of one account of the fake drive, as its server holds them. */
export function createDriveStorage(driveFileSystem, accountName) {
  const filesDirectory = `/${accountName}/files`;
  const timesDirectory = `/${accountName}/times`;

  async function readModificationTime(name) {
    const path = `${timesDirectory}/${name}`;
    return (await driveFileSystem.exists(path))
      ? Number(await driveFileSystem.readText(path))
      : 0;
  }

  return {
    async listFiles() {
      await driveFileSystem.createDirectory(filesDirectory);
      const entries = await driveFileSystem.listDirectory(filesDirectory);
      return Promise.all(
        entries.map(async ({name, sizeBytes}) => ({
          name,
          sizeBytes,
          modifiedAtMs: await readModificationTime(name),
        })),
      );
    },

    readFile: name => driveFileSystem.readAllBytes(`${filesDirectory}/${name}`),

    async writeFile(name, bytes) {
      await driveFileSystem.createDirectory(filesDirectory);
      await driveFileSystem.createDirectory(timesDirectory);
      await driveFileSystem.writeAllBytes(`${filesDirectory}/${name}`, bytes);
      // Unlike real uploads, two writes of a test can share a millisecond.
      const timeMs = Math.max(
        Date.now(),
        (await readModificationTime(name)) + 1,
      );
      await driveFileSystem.writeText(`${timesDirectory}/${name}`, `${timeMs}`);
    },

    removeFile: name => driveFileSystem.remove(`${filesDirectory}/${name}`),
  };
}

const DEVICE_ID_EXTENSION = '.id';

/**
 * Returns this tablet's id, and creates it on the first launch. It is excluded
 * from backups, so that a restored tablet gets its own version vector counter.
 * The id is the name of an empty file, which no interrupted write can truncate.
 */
export async function loadDeviceId({fileSystem, paths, device}) {
  const directory = paths.deviceDirectory;
  await fileSystem.createDirectory(directory, {excludeFromBackup: true});
  const entries = await fileSystem.listDirectory(directory);
  const idFile = entries.find(({name}) => name.endsWith(DEVICE_ID_EXTENSION));
  if (idFile) {
    return idFile.name.slice(0, -DEVICE_ID_EXTENSION.length);
  }
  const deviceId = device.createUuid();
  await fileSystem.writeText(
    `${directory}/${deviceId}${DEVICE_ID_EXTENSION}`,
    '',
  );
  return deviceId;
}

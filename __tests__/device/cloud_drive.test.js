import {cloudDrive} from '../../src/platform/cloud_drive';
import {
  createNativeError,
  createOutOfSpaceError,
} from '../support/device/native_error';
import {nativeDrive, storage} from '../support/device/native_modules';

const DAY_MS = 24 * 60 * 60 * 1000;

function setDriveFiles(...files) {
  nativeDrive.listFiles.mockResolvedValue(
    files.map(fields => ({
      name: 'a.hopa',
      sizeBytes: 100,
      modifiedAtMs: 5000,
      ...fields,
    })),
  );
}

async function listNames() {
  return (await cloudDrive.list('')).map(({name}) => name);
}

describe('account', () => {
  test('a tablet without a drive is not signed in', async () => {
    expect(await cloudDrive.isSignedIn()).toBe(false);
  });

  test('a tablet with a drive is signed in', async () => {
    nativeDrive.getDriveInfo.mockResolvedValueOnce({
      driveId: '1',
      providerName: 'Nextcloud',
    });

    expect(await cloudDrive.isSignedIn()).toBe(true);
  });

  test('changes are reported until the listener unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = cloudDrive.subscribe(listener);

    nativeDrive.emit('onDriveChange');
    unsubscribe();
    nativeDrive.emit('onDriveChange');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('list', () => {
  test('files with the same name get unique names', async () => {
    setDriveFiles({id: 'a.hopa/version', sizeBytes: 200}, {id: 'a.hopa'});

    expect(await cloudDrive.list('')).toEqual([
      {name: 'a.hopa', sizeBytes: 100, modifiedAtMs: 5000},
      {
        name: expect.stringMatching(/^a \(\w{8}\)\.hopa$/),
        sizeBytes: 200,
        modifiedAtMs: 5000,
      },
    ]);
  });

  test('a number after the extension moves before it', async () => {
    setDriveFiles({id: '1', name: 'a.hopa (1)'});

    expect(await listNames()).toEqual(['a (1).hopa']);
  });

  test('an upload in progress is left out', async () => {
    setDriveFiles({id: '1', name: 'galpi-upload-1'});

    expect(await listNames()).toEqual([]);
  });

  test('a file that exceeds the iCloud quota is left out', async () => {
    setDriveFiles({id: '1', isOverQuota: true});

    expect(await listNames()).toEqual([]);
  });

  test.each([
    ['DRIVE_UNAVAILABLE', 'DRIVE_UNAVAILABLE'],
    ['ERR_UNEXPECTED', 'DRIVE_UNREACHABLE'],
  ])('the native code %s becomes %s', async (nativeCode, code) => {
    nativeDrive.listFiles.mockRejectedValueOnce(createNativeError(nativeCode));

    await expect(cloudDrive.list('')).rejects.toMatchObject({
      name: 'AppError',
      code,
    });
  });
});

describe('download', () => {
  test('the file arrives in the download directory', async () => {
    setDriveFiles({id: '1'});

    const path = await cloudDrive.download('a.hopa');

    expect(path).toMatch(/^\/cache\/downloads\/[\w-]+$/);
    expect(nativeDrive.downloadFile).toHaveBeenCalledWith('1', path);
  });

  test('progress is reported for this download only', async () => {
    setDriveFiles({id: '1'});
    nativeDrive.downloadFile.mockImplementationOnce((id, targetPath) => {
      nativeDrive.emit('onDownloadProgress', {
        targetPath: '/other',
        receivedBytes: 90,
      });
      nativeDrive.emit('onDownloadProgress', {targetPath, receivedBytes: 25});
    });
    const onProgress = jest.fn();

    await cloudDrive.download('a.hopa', onProgress);

    expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
  });

  test('an interruption leaves no partial file', async () => {
    setDriveFiles({id: '1'});
    nativeDrive.downloadFile.mockImplementationOnce(async (id, targetPath) => {
      await storage.writeText(targetPath, 'partial');
      throw createNativeError('ERR_UNEXPECTED');
    });

    await expect(cloudDrive.download('a.hopa')).rejects.toMatchObject({
      code: 'DRIVE_UNREACHABLE',
    });
    expect(await storage.listFilePaths('/cache')).toEqual([]);
  });

  test('a missing name rejects with FILE_NOT_FOUND', async () => {
    await expect(cloudDrive.download('a.hopa')).rejects.toMatchObject({
      code: 'FILE_NOT_FOUND',
    });
  });
});

describe('upload', () => {
  test('the main file is replaced, and its duplicate is not', async () => {
    setDriveFiles({id: '2'}, {id: '1'});

    await cloudDrive.upload('a.hopa', '/cache/a');

    expect(nativeDrive.uploadFile).toHaveBeenCalledWith(
      'a.hopa',
      '/cache/a',
      '1',
    );
  });

  test('a provider without space rejects with DRIVE_FULL', async () => {
    nativeDrive.uploadFile.mockRejectedValueOnce(createOutOfSpaceError());

    await expect(cloudDrive.upload('a.hopa', '/cache/a')).rejects.toMatchObject(
      {code: 'DRIVE_FULL'},
    );
  });

  test('a file that exceeds the iCloud quota rejects with DRIVE_FULL', async () => {
    setDriveFiles({id: '1', isOverQuota: true});

    await expect(cloudDrive.upload('a.hopa', '/cache/a')).rejects.toMatchObject(
      {code: 'DRIVE_FULL'},
    );
  });

  test('only temporary files older than a day are removed', async () => {
    setDriveFiles(
      {
        id: 'old',
        name: 'galpi-upload-1',
        modifiedAtMs: Date.now() - 2 * DAY_MS,
      },
      {id: 'recent', name: 'galpi-upload-2', modifiedAtMs: Date.now()},
      {id: 'undated', name: 'galpi-upload-3', modifiedAtMs: 0},
      {id: 'unrelated', name: 'notes.txt'},
    );

    await cloudDrive.upload('a.hopa', '/cache/a');

    expect(nativeDrive.removeFile.mock.calls).toEqual([['old']]);
  });
});

describe('remove', () => {
  test('a missing name succeeds', async () => {
    await cloudDrive.remove('a.hopa');

    expect(nativeDrive.removeFile).not.toHaveBeenCalled();
  });

  test('a duplicate keeps its name after the main file is replaced', async () => {
    setDriveFiles({id: '1'}, {id: '2'});
    const [, duplicateName] = await listNames();
    setDriveFiles({id: '2'}, {id: '3'});

    await cloudDrive.remove(duplicateName);

    expect(nativeDrive.removeFile.mock.calls).toEqual([['2']]);
  });
});

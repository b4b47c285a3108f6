import difference from 'lodash/difference';
import {ConflictChoice} from '../../src/utils/sync/conflict_resolution';
import {INVALID_PACKAGE_TIMEOUT_MS} from '../../src/utils/sync/timing';
import {launchKillableTablet} from './killable_tablet';
import {createMemoryFileSystem, createTestServices} from './services';
import {resolvePrompt, setOnline, syncTablets} from './sync';

export const TABLET_COUNT = 3;

// A history that needs more rounds than this counts as not converging.
const MAX_ROUND_COUNT = 12;

/** Three tablets on one drive, and what their users have drawn and discarded. */
export default class SyncSimulation {
  tablets = [];
  drawnIds = [];
  discardedIds = [];
  // Every listing and upload so far, which a faulty drive can serve again.
  listings = [[]];
  uploads = [];
  #uuidCount = 0;

  createUuid = () => {
    this.#uuidCount += 1;
    return `00000000-0000-4000-8000-${`${this.#uuidCount}`.padStart(12, '0')}`;
  };

  async start() {
    const driveFileSystem = createMemoryFileSystem();
    while (this.tablets.length < TABLET_COUNT) {
      const services = createTestServices({driveFileSystem});
      // Without random ids, a seed replays the same history.
      services.device.createUuid = this.createUuid;
      this.#installFaults(services);
      const tablet = await launchKillableTablet(services);
      await tablet.root.settings.update({syncEnabled: true});
      this.tablets.push(tablet);
    }
    this.drive = this.tablets[0].services.cloudDrive.getStorage();
    await this.tablets[0].importDocument();
    await syncTablets(...this.tablets);
  }

  stop() {
    this.tablets.forEach(tablet => tablet.stop());
  }

  /** Syncs, and keeps both sides of each conflict, until the drive is unchanged. */
  async converge() {
    for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex += 1) {
      const listing = JSON.stringify(await this.drive.listFiles());
      jest.setSystemTime(Date.now() + INVALID_PACKAGE_TIMEOUT_MS);
      for (const tablet of this.tablets) {
        await setOnline(tablet, true);
        await syncTablets(tablet);
        while (tablet.root.sync.conflicts.nextDocumentId) {
          await resolvePrompt(tablet, ConflictChoice.KEEP_BOTH);
        }
      }
      const isUnchanged =
        listing === JSON.stringify(await this.drive.listFiles());
      // The first round only starts the timeout of an invalid package.
      if (isUnchanged && roundIndex > 0) {
        return;
      }
    }
    throw new Error(`The drive still changes after ${MAX_ROUND_COUNT} rounds`);
  }

  /** Returns each tablet's documents, in a form that is equal once they converge. */
  readLibraries() {
    const readDocument = async (root, id) => {
      const {title, syncState} = root.library.getDocument(id);
      const {annotationSet} = await root.annotations.readVersion(id);
      const strokeIds = annotationSet.strokes.map(stroke => stroke.id).sort();
      return {
        id,
        title,
        syncState,
        strokeIds,
        bookmarks: annotationSet.bookmarks,
      };
    };
    const readLibrary = ({root}) =>
      Promise.all(
        [...root.library.documents.keys()]
          .sort()
          .map(id => readDocument(root, id)),
      );
    return Promise.all(this.tablets.map(readLibrary));
  }

  /** Returns the strokes that no user discarded and that `library` lacks. */
  listLostStrokeIds(library) {
    const remainingIds = library.flatMap(({strokeIds}) => strokeIds);
    return difference(this.drawnIds, this.discardedIds, remainingIds);
  }

  /** `services.faults` replaces the listings and uploads of one tablet. */
  #installFaults(services) {
    const {cloudDrive, fileSystem} = services;
    const {list, upload} = cloudDrive;
    services.faults = {};
    cloudDrive.list = async directory => {
      this.listings.push(await list(directory));
      return services.faults.listing ?? this.listings.at(-1);
    };
    cloudDrive.upload = async (name, path) => {
      const file = {name, bytes: await fileSystem.readAllBytes(path)};
      this.uploads.push(file);
      const {handleUpload} = services.faults;
      return handleUpload ? handleUpload(this.drive, file) : upload(name, path);
    };
  }
}

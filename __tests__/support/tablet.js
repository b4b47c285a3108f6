import {getEnv} from 'mobx-state-tree';
import {createFakeDocumentBytes} from '../../dev/engine.fake';
import {createFakeSourceFile} from '../../dev/sourceFile.fake';
import {createRootStore} from '../../src/stores/create_root_store';
import {createTestServices} from './services';

const runningRoots = new Set();

function stopRoot(root) {
  runningRoots.delete(root);
  root.stop();
}

afterEach(() => {
  runningRoots.forEach(stopRoot);
  jest.clearAllTimers();
});

/** Starts the real stores, without screens, on in-memory services. */
export async function launchTablet(services = createTestServices()) {
  const root = createRootStore(services);
  const environment = getEnv(root);
  runningRoots.add(root);
  services.engine.connect(environment.engineClient);
  await root.initialize();

  function createSourceFile(name, bytes) {
    return createFakeSourceFile(services.fileSystem, {
      name,
      sizeBytes: bytes.length,
      readBytes: async () => bytes,
    });
  }

  /** Imports a fixed-page document. `content` goes to createFakeDocumentBytes. */
  async function importDocument({name = 'Report.hwp', ...content} = {}) {
    const knownIds = new Set(root.library.documents.keys());
    const bytes = createFakeDocumentBytes({
      format: name.endsWith('.pdf') ? 'pdf' : 'hwp',
      pages: [`${name} 1`, `${name} 2`, `${name} 3`],
      ...content,
    });
    await root.importer.importFiles([createSourceFile(name, bytes)]);
    return [...root.library.documents.values()].find(
      ({id}) => !knownIds.has(id),
    );
  }

  /** Closes the app and launches it again on the same storage. */
  async function restart() {
    await root.closeReader();
    stopRoot(root);
    return launchTablet(services);
  }

  return {
    root,
    environment,
    services,
    createSourceFile,
    importDocument,
    restart,
    stop: () => stopRoot(root),
  };
}

import {createFakeDocumentBytes, createFakeEngine} from '../../dev/engine.fake';
import EngineClient from '../../src/api/EngineClient';
import PageRenderer from '../../src/api/PageRenderer';
import {createStoragePaths} from '../../src/api/storage_paths';
import {createMemoryFileSystem} from './services';

/** The real EngineClient and PageRenderer, on the fixed-page engine. */
export function createRendererFixture() {
  const fileSystem = createMemoryFileSystem();
  const {libraryDirectory} = createStoragePaths(fileSystem);
  const engine = createFakeEngine(fileSystem);
  const engineClient = new EngineClient();
  const {pdfRasterizer} = engine;
  const pageRenderer = new PageRenderer({
    engineClient,
    fileSystem,
    pdfRasterizer,
  });
  engine.connect(engineClient);

  async function openBytes(format, bytes, {password, signal} = {}) {
    const path = `${libraryDirectory}/original.${format}`;
    await fileSystem.createDirectory(libraryDirectory);
    await fileSystem.writeAllBytes(path, bytes);
    return pageRenderer.open(path, password, {signal});
  }

  function openDocument({format = 'hwp', ...content} = {}, options) {
    const bytes = createFakeDocumentBytes({
      format,
      pages: ['one', 'two'],
      ...content,
    });
    return openBytes(format, bytes, options);
  }

  return {
    engine,
    fileSystem,
    openBytes,
    openDocument,

    unmountHost: () => engineClient.getConnection().setHost(null),
    getRestartCount: () => engineClient.getConnection().key,
  };
}

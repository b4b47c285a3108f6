import {createFakeDocumentBytes} from '../../dev/engine.fake';
import CoverStorage from '../../src/api/CoverStorage';
import DocumentSession from '../../src/api/DocumentSession';
import EngineClient from '../../src/api/EngineClient';
import PageRenderer from '../../src/api/PageRenderer';
import {RenderPriority} from '../../src/api/RenderQueue';
import TileCache from '../../src/api/TileCache';
import {createStoragePaths} from '../../src/api/storage_paths';
import {createTestServices} from './services';

export const PAGE_REQUEST = {
  pageIndex: 0,
  scale: 1,
  priority: RenderPriority.VISIBLE_BASE,
};

const openSessions = [];

afterEach(() => Promise.all(openSessions.splice(0).map(item => item.close())));

/** Builds the rendering API without the stores. The same `services` restart it. */
export async function launchRendering({
  services = createTestServices(),
  cacheVersion = 'version1',
  limits,
} = {}) {
  const {fileSystem, engine} = services;
  const environment = {...services, paths: createStoragePaths(fileSystem)};
  environment.engineClient = new EngineClient(environment);
  environment.pageRenderer = new PageRenderer(environment);
  environment.pageRenderer.cacheVersion = cacheVersion;
  environment.tileCache = new TileCache(environment, limits);
  environment.coverStorage = new CoverStorage(environment);
  engine.connect(environment.engineClient);
  await environment.tileCache.initialize();

  return {
    ...environment,
    services,

    /** Returns {path, contentHash}. `content` goes to createFakeDocumentBytes. */
    async writeDocument({
      contentHash = 'hash',
      format = 'hwp',
      ...content
    } = {}) {
      const {documentsDirectory} = environment.paths;
      const path = `${documentsDirectory}/${contentHash}.${format}`;
      await fileSystem.createDirectory(documentsDirectory);
      await fileSystem.writeAllBytes(
        path,
        createFakeDocumentBytes({format, pages: ['a', 'b', 'c'], ...content}),
      );
      return {path, contentHash};
    },

    createSession(source, options) {
      const session = new DocumentSession(environment, {...source, ...options});
      openSessions.push(session);
      return session;
    },

    listCacheFiles: () => fileSystem.listFilePaths(fileSystem.cacheDirectory),

    /** A fake image holds the request that produced it. */
    readImage: async uri =>
      JSON.parse(await fileSystem.readText(uri.replace('file://', ''))),
  };
}

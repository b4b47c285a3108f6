import AnnotationStorage from '../api/AnnotationStorage';
import CoverStorage from '../api/CoverStorage';
import DocumentStorage from '../api/DocumentStorage';
import EngineClient from '../api/EngineClient';
import PackageArchive from '../api/PackageArchive';
import PageRenderer from '../api/PageRenderer';
import {createStoragePaths} from '../api/storage_paths';
import TileCache from '../api/TileCache';
import Root from './Root';

/** The services and the API objects built on them, as `getEnv` returns them. */
function createEnvironment(services) {
  const environment = {...services};
  environment.paths = createStoragePaths(services.fileSystem);
  environment.engineClient = new EngineClient();
  environment.pageRenderer = new PageRenderer(environment);
  environment.tileCache = new TileCache(environment);
  environment.coverStorage = new CoverStorage(environment);
  environment.documentStorage = new DocumentStorage(environment);
  environment.annotationStorage = new AnnotationStorage(environment);
  environment.packageArchive = new PackageArchive(environment);
  return environment;
}

export function createRootStore(services) {
  return Root.create({}, createEnvironment(services));
}

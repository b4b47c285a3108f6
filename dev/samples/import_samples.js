import {createBrowserSourceFile} from '../sourceFile.fake';
import SAMPLE_FILES from './sample_files.json';

const LAUNCHED_KEY = 'preview/hasLaunched';

async function fetchSample({fileName, title}) {
  const response = await fetch(`/samples/${fileName}`);
  const extension = fileName.split('.').pop();
  return new File([await response.blob()], `${title}.${extension}`);
}

/** Returns true once for each preview device. */
export async function claimFirstLaunch({keyValueStore}) {
  const hasLaunched = await keyValueStore.getItem(LAUNCHED_KEY);
  await keyValueStore.setItem(LAUNCHED_KEY, 'true');
  return !hasLaunched;
}

export async function importSamples(root, {fileSystem}) {
  const files = await Promise.all(Object.values(SAMPLE_FILES).map(fetchSample));
  await root.importer.importFiles(
    files.map(file => createBrowserSourceFile(fileSystem, file)),
  );
}

import {registerRootComponent} from 'expo';
import {when} from 'mobx';
import {getEnv} from 'mobx-state-tree';
import {createApp} from '../src/create_app';
import {forwardBrowserEvents} from './browser_events';
import {createPreviewServices} from './create_preview_services';
import {mountDriveControls} from './drive/drive_controls';
import {claimFirstLaunch, importSamples} from './samples/import_samples';
import {reportReaderScrollsSynchronously} from './scroll_events';
import {createBrowserSourceFile} from './sourceFile.fake';
import {forwardWheelGestures} from './wheel_gestures';

async function startPreview() {
  const parameters = new URLSearchParams(window.location.search);
  const services = await createPreviewServices({
    deviceName: parameters.get('device') ?? 'default',
    languageCode:
      parameters.get('language') ??
      new Intl.Locale(navigator.language).language,
  });
  const {App, root} = createApp(services);
  forwardBrowserEvents(services);
  forwardWheelGestures(root);
  reportReaderScrollsSynchronously();
  mountDriveControls(services);
  registerRootComponent(App);

  await when(() => root.isReady);
  const isFirstLaunch = await claimFirstLaunch(services);
  if (isFirstLaunch && parameters.get('samples') !== 'none') {
    await importSamples(root, services);
  }

  // For the end-to-end tests, the corpus check and the benchmark.
  window.galpi = {
    root,
    environment: getEnv(root),
    createSourceFile: file =>
      createBrowserSourceFile(services.fileSystem, file),
  };
}

startPreview();

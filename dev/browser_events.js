import {createBrowserSourceFile} from './sourceFile.fake';

/** A dropped file arrives as if from another app. Offline is airplane mode. */
export function forwardBrowserEvents({
  fileSystem,
  incomingFiles,
  networkMonitor,
}) {
  window.addEventListener('online', () => networkMonitor.setConnected(true));
  window.addEventListener('offline', () => networkMonitor.setConnected(false));
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    event.preventDefault();
    incomingFiles.receiveFiles(
      [...event.dataTransfer.files].map(file =>
        createBrowserSourceFile(fileSystem, file),
      ),
    );
  });
}

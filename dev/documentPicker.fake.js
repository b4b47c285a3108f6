import {downloadFile} from './download_file';
import {createBrowserSourceFile} from './sourceFile.fake';

function chooseBrowserFiles() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    input.accept = '.hwp,.hwpx,.pdf,.hopa';
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Picks files from the computer, and saves by downloading. */
export function createFakeDocumentPicker(fileSystem) {
  return {
    pickFiles: async () =>
      (await chooseBrowserFiles()).map(file =>
        createBrowserSourceFile(fileSystem, file),
      ),
    saveFile: file => downloadFile(fileSystem, file),
  };
}

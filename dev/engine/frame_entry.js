// The engine's entry point inside the preview's iframe. See frame_host.js.
import {startEngine} from '../../modules/page-renderer/engine/start_engine';
import {AppError} from '../../src/utils/errors';

// Android's WebView refuses it on file://.
delete window.fetch;

const appOrigin = window.location.hash.slice(1);

function readFile(path) {
  return new Promise((resolve, reject) => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = ({data: {bytes, error}}) => {
      port1.close();
      if (error) {
        reject(new AppError(error.code, error.message));
      } else {
        resolve(bytes);
      }
    };
    window.parent.postMessage({path}, appOrigin, [port2]);
  });
}

const handleRequest = startEngine({
  postMessage: message => window.parent.postMessage(message, appOrigin),
  readFile,
});

window.addEventListener('message', event => {
  if (event.source === window.parent) {
    handleRequest(event.data);
  }
});

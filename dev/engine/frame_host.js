import {readLibraryFile} from './library_file';

async function answerFileRequest(fileSystem, {data: {path}, ports: [port]}) {
  try {
    const bytes = await readLibraryFile(fileSystem, path);
    port.postMessage({bytes});
  } catch ({code, message}) {
    port.postMessage({error: {code, message}});
  }
}

/**
 * Returns a `startHost` function (see connectHost) that runs the engine in an
 * iframe with the title `name`. A subdomain gives the iframe its own process, so
 * a busy engine blocks neither the app nor the engine that replaces it.
 */
export function createFrameHost(fileSystem, name) {
  let startCount = 0;

  return function startHost({onMessage, onTerminate}) {
    const {origin, port} = window.location;
    const frameOrigin = `http://${name}-${startCount++}.localhost:${port}`;
    const frame = document.createElement('iframe');

    function handleMessage(event) {
      if (event.source !== frame.contentWindow) {
        return;
      }
      if (typeof event.data === 'string') {
        onMessage(event.data);
      } else {
        answerFileRequest(fileSystem, event);
      }
    }

    frame.title = name;
    frame.hidden = true;
    frame.src = `${frameOrigin}/engine/index.html#${origin}`;
    // A browser does not report the crash of an iframe. Tests send this event.
    frame.addEventListener('terminate', () => {
      frame.remove();
      onTerminate();
    });
    window.addEventListener('message', handleMessage);
    document.body.append(frame);

    return {
      postMessage: message =>
        frame.contentWindow.postMessage(message, frameOrigin),
      stop: () => {
        window.removeEventListener('message', handleMessage);
        frame.remove();
      },
    };
  };
}

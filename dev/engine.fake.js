import uniqueId from 'lodash/uniqueId';
import {READY_MESSAGE, answerRequest} from '../src/utils/engine/protocol';
import {connectHost} from './engine/connect_host';
import {createFakeTextLayer, parseFakeDocument} from './engine/fake_document';
import {createHostComponent} from './engine/host_component';
import {readLibraryFile} from './engine/library_file';

export {createFakeDocumentBytes} from './engine/fake_document';

/** A fake image file holds the JSON of the request that it answers. */
function createFakeImage({pageIndex, scale, region, colorMatrix}) {
  return btoa(JSON.stringify({pageIndex, scale, region, colorMatrix}));
}

function createMethods(openFile, documents) {
  return {
    warmUp: () => {},
    openDocument: async ({handle, path, password}) => {
      documents.set(handle, await openFile(path, password));
    },
    closeDocument: ({handle}) => {
      documents.delete(handle);
    },
    getPageSizes: ({handle}) => documents.get(handle).pageSizes,
    renderPage: createFakeImage,
    getTextLayer: ({handle, pageIndex}) =>
      createFakeTextLayer(documents.get(handle).pages[pageIndex]),
    getPageTexts: ({handle, firstPageIndex, count}) =>
      documents.get(handle).pages.slice(firstPageIndex, firstPageIndex + count),
    getOutline: ({handle}) => documents.get(handle).outline,
    getStyledLines: ({handle, pageIndex}) =>
      documents.get(handle).styledLines[pageIndex] ?? [],
    getLinks: ({handle, pageIndex}) =>
      documents.get(handle).links[pageIndex] ?? [],
    hasAnnotations: ({handle, pageIndex}) =>
      documents.get(handle).annotatedPageIndexes.includes(pageIndex),
    getFontSubstitutions: ({handle}) => documents.get(handle).fontSubstitutions,
  };
}

/**
 * The engine and the PDF rasterizer for Jest: fixed pages behind the real bridge
 * protocol. A test can spy on `methods` and `pdfRasterizer`, or call `crash()`.
 */
export function createFakeEngine(fileSystem) {
  const documents = new Map();
  const openFile = async (path, password) =>
    parseFakeDocument(await readLibraryFile(fileSystem, path), password);
  const methods = createMethods(openFile, documents);
  let crashHost = null;

  function startHost({onMessage, onTerminate}) {
    let isRunning = true;
    const sendMessage = message => isRunning && onMessage(message);
    const stop = () => {
      isRunning = false;
      documents.clear();
    };
    crashHost = () => {
      stop();
      onTerminate();
    };
    Promise.resolve(READY_MESSAGE).then(sendMessage);
    return {
      stop,
      postMessage: async message =>
        (await answerRequest(methods, message)).forEach(sendMessage),
    };
  }

  return {
    methods,
    crash: () => crashHost(),
    getOpenDocumentCount: () => documents.size,
    connect: engineClient => connectHost(engineClient, startHost),
    EngineHost: createHostComponent(startHost),
    pdfRasterizer: {
      open: async (path, password) => ({
        handle: uniqueId(),
        pageSizes: (await openFile(path, password)).pageSizes,
      }),
      renderPage: (handle, request) =>
        fileSystem.writeBase64(request.outputPath, createFakeImage(request)),
      close: async () => {},
    },
  };
}

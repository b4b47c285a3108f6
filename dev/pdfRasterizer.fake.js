import EngineClient from '../src/api/EngineClient';
import EngineDocument from '../src/api/EngineDocument';
import {connectHost} from './engine/connect_host';
import {createFrameHost} from './engine/frame_host';

/**
 * PDFium in place of PDFKit and PdfRenderer. It runs in a second engine, because
 * those render on their own thread while the engine extracts text.
 */
export function createFakePdfRasterizer(fileSystem) {
  const engineClient = new EngineClient();
  const documents = new Map();
  connectHost(engineClient, createFrameHost(fileSystem, 'rasterizer'));
  engineClient.warmUp('pdf');

  return {
    async open(path, password) {
      const document = new EngineDocument(
        {engineClient, fileSystem},
        {path, password},
      );
      const pageSizes = await document.sendRequest('getPageSizes');
      documents.set(document.handle, document);
      return {handle: document.handle, pageSizes};
    },

    renderPage: (handle, request) => documents.get(handle).renderPage(request),

    async close(handle) {
      documents.get(handle).close();
      documents.delete(handle);
    },
  };
}

// Runs in the engine's page, before the engine, in place of react-native-webview.
import EngineConnection from '../../src/api/EngineConnection';
import {getFullPageRegion} from '../../src/utils/engine/page_geometry';
import {createSearchPages, findMatches} from '../../src/utils/search/matcher';
import {createPattern} from '../../src/utils/search/pattern';

const connection = new EngineConnection(0, () => {});

// Android's WebView refuses it on file://.
delete window.fetch;

// Lockdown Mode removes it before any script runs.
if (location.search === '?lockdown') {
  delete window.WebAssembly;
}

// The library's target is `document` on Android and `window` on iOS.
const eventTarget = navigator.userAgent.includes('Chrome') ? document : window;
window.ReactNativeWebView = {postMessage: connection.handleMessage};
connection.setHost({
  postMessage: data =>
    eventTarget.dispatchEvent(new MessageEvent('message', {data})),
});

/** Returns the ratio of dark pixels in `box`, which is in 1/10000 of the image. */
async function measureDarkRatio(jpegBase64, box) {
  const image = new Image();
  image.src = `data:image/jpeg;base64,${jpegBase64}`;
  await image.decode();
  const {width, height} = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const {data} = context.getImageData(
    ...box.map((value, index) => (value * [width, height][index % 2]) / 10000),
  );
  const greens = data.filter((_, index) => index % 4 === 1);
  return greens.filter(value => value < 160).length / greens.length;
}

/** Opens a file, searches it, and renders the page of the first match. */
export async function inspectDocument({path, query}) {
  const sendRequest = (method, params) =>
    connection.sendRequest(method, {handle: path, ...params});

  await sendRequest('openDocument', {path});
  const pageSizes = await sendRequest('getPageSizes');
  const pageCount = pageSizes.length;
  const texts = await sendRequest('getPageTexts', {
    firstPageIndex: 0,
    count: pageCount,
  });
  const [match] = findMatches(createSearchPages(texts), createPattern(query));
  const {pageIndex} = match.page;
  const {text, boxes} = await sendRequest('getTextLayer', {pageIndex});
  const jpegBase64 = await sendRequest('renderPage', {
    pageIndex,
    scale: 3,
    region: getFullPageRegion(pageSizes[pageIndex], 3),
    mimeType: 'image/jpeg',
  });
  const boxOffset = text.indexOf(query) * 4;
  const darkRatio = await measureDarkRatio(
    jpegBase64,
    boxes.slice(boxOffset, boxOffset + 4),
  );
  return {
    pageCount,
    pageIndex,
    isMatchDrawn: darkRatio > 0.05 && darkRatio < 0.7,
  };
}

export function getOpenErrorCode({path}) {
  return connection
    .sendRequest('openDocument', {handle: path, path})
    .catch(error => error.code);
}

import {fireEvent, screen} from '@testing-library/react-native';
import Page from '../../src/components/reader/page';
import {renderWithStores, runAndRender} from '../support/components';
import {openTestReader, scrollTo} from '../support/reader';

const BASE_IMAGE_INDEX = 0;
const TILE_INDEX = 1;

/** Renders the first page, so narrow that it has a base image and one tile. */
async function renderFirstPage(prepareReader = () => {}) {
  const {tablet, reader, viewport} = await openTestReader();
  viewport.resize({width: 300, height: 800});
  const requestImage = jest.spyOn(reader.session, 'requestImage');
  prepareReader({reader, requestImage});
  await renderWithStores(tablet, <Page reader={reader} pageIndex={0} />);
  return {tablet, requestImage};
}

function getImages() {
  return screen.queryAllByTestId('page-image', {includeHiddenElements: true});
}

function sendImageEvent(imageIndex, eventName) {
  return runAndRender(() => fireEvent(getImages()[imageIndex], eventName));
}

function suspendRequests({requestImage}) {
  requestImage.mockReturnValue(new Promise(() => {}));
}

test('a page is busy until its tiles have loaded', async () => {
  await renderFirstPage();
  await sendImageEvent(BASE_IMAGE_INDEX, 'load');
  expect(screen.getByTestId('page-0')).toBeBusy();

  await sendImageEvent(TILE_INDEX, 'load');

  expect(screen.getByTestId('page-0')).not.toBeBusy();
});

test('a page that unmounts drops its requests', async () => {
  const {requestImage} = await renderFirstPage(suspendRequests);

  screen.unmount();

  const signals = requestImage.mock.calls.map(([{signal}]) => signal.aborted);
  expect(signals).toEqual([true, true]);
});

test('fast scrolling requests the base image and no tile', async () => {
  const {requestImage} = await renderFirstPage(context => {
    suspendRequests(context);
    scrollTo(context.reader.viewport, 8000);
    scrollTo(context.reader.viewport, 0);
  });

  const regions = requestImage.mock.calls.map(([{region}]) => region);

  expect(regions).toEqual([{x: 0, y: 0, width: 533, height: 800}]);
});

test('an image whose file was purged before it loaded is rendered again', async () => {
  const {tablet} = await renderFirstPage();
  const {fileSystem, paths, engine} = tablet.environment;
  await fileSystem.remove(paths.pageCacheDirectory);
  const renderPage = jest.spyOn(engine.methods, 'renderPage');

  await sendImageEvent(BASE_IMAGE_INDEX, 'error');

  expect(renderPage).toHaveBeenCalledTimes(1);
});

test('an image that fails to load twice offers Retry', async () => {
  await renderFirstPage();
  await sendImageEvent(BASE_IMAGE_INDEX, 'error');

  await sendImageEvent(BASE_IMAGE_INDEX, 'error');

  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

test('a screen reader gets a heading for the page', async () => {
  const {tablet} = await renderFirstPage(suspendRequests);

  await runAndRender(() => tablet.services.screenReader.setEnabled(true));

  expect(screen.getByRole('heading', {name: 'Page 1'})).toBeOnTheScreen();
});

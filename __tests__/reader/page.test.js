import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {StoreContext} from '../../src/components/context/stores';
import Page from '../../src/components/reader/page';
import {openTestReader, scrollTo} from '../support/reader';

/** Renders the first page, so narrow that it has a base image and one tile. */
async function renderFirstPage(prepareReader = () => {}) {
  const {tablet, reader, viewport} = await openTestReader();
  viewport.resize({width: 300, height: 800});
  const requestImage = jest.spyOn(reader.session, 'requestImage');
  prepareReader({reader, requestImage});
  render(
    <StoreContext value={tablet.root}>
      <Page reader={reader} pageIndex={0} />
    </StoreContext>,
  );
  return {tablet, requestImage};
}

function getImages() {
  return screen.queryAllByTestId('page-image', {includeHiddenElements: true});
}

async function waitForImages(imageCount) {
  await waitFor(() => expect(getImages()).toHaveLength(imageCount), {
    timeout: 10000,
  });
  return getImages();
}

function suspendRequests({requestImage}) {
  requestImage.mockReturnValue(new Promise(() => {}));
}

test('a page is busy until its tiles have loaded', async () => {
  await renderFirstPage();
  const [baseImage, tile] = await waitForImages(2);
  fireEvent(baseImage, 'load');
  expect(screen.getByTestId('page-0')).toBeBusy();

  fireEvent(tile, 'load');

  await waitFor(() => expect(screen.getByTestId('page-0')).not.toBeBusy());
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
  const [baseImage] = await waitForImages(2);
  await fileSystem.remove(paths.pageCacheDirectory);
  const renderPage = jest.spyOn(engine.methods, 'renderPage');

  fireEvent(baseImage, 'error');

  await waitForImages(2);
  expect(renderPage).toHaveBeenCalledTimes(1);
});

test('an image that fails to load twice offers Retry', async () => {
  await renderFirstPage();
  fireEvent((await waitForImages(2))[0], 'error');

  fireEvent((await waitForImages(2))[0], 'error');

  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

test('a screen reader gets a heading for the page', async () => {
  const {tablet} = await renderFirstPage(suspendRequests);

  await act(async () => tablet.services.screenReader.setEnabled(true));

  expect(screen.getByRole('heading', {name: 'Page 1'})).toBeOnTheScreen();
});

import {
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {nativeRenderer} from './native_modules';
import {engine} from './web_view';

jest.mock('react-native-webview', () => require('./web_view'));

// index.js does not export the root store, so only this ends the app's timers.
jest.useFakeTimers();
configure({asyncUtilTimeout: 5000});

// Without a cache, the test that launches the app also transforms all of it.
jest.setTimeout(240000);

const LAYOUT = {x: 0, y: 0, width: 750, height: 1200};

function connectRenderer() {
  const {open, renderPage} = engine.pdfRasterizer;
  nativeRenderer.openDocument.mockImplementation(path => path);
  nativeRenderer.getPageSizes.mockImplementation(
    async path => (await open(path)).pageSizes,
  );
  nativeRenderer.renderPage.mockImplementation(renderPage);
}

/** Runs index.js and renders what it registers. A test file can do so once. */
export function launchApp() {
  connectRenderer();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  const App = getComponent();
  render(<App />);
}

/** Sends the layout event that Fabric would send to each mounted view. */
function layOutViews() {
  screen.root
    .findAll(node => node.type === 'View' && node.props.onLayout)
    .forEach(view =>
      fireEvent(view, 'layout', {nativeEvent: {layout: LAYOUT}, persist() {}}),
    );
}

export function findDocumentCard(title) {
  return waitFor(() => {
    layOutViews();
    return screen.getByRole('button', {name: new RegExp(`^${title}, `)});
  });
}

/** Waits until the Reader shows an image of the first page, and returns its URI. */
export function findFirstPageImageUri() {
  return waitFor(() => {
    layOutViews();
    const [image] = within(screen.getByTestId('page-0')).getAllByTestId(
      'page-image',
      {includeHiddenElements: true},
    );
    return image.props.source.uri;
  });
}

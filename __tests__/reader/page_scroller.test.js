import {screen} from '@testing-library/react-native';
import PageScroller from '../../src/components/reader/page_scroller';
import {renderWithStores, runAndRender} from '../support/components';
import {openTestReader, scrollTo} from '../support/reader';

test('a scroller that unmounts leaves its position for the next one', async () => {
  const {tablet, reader, viewport} = await openTestReader();
  await renderWithStores(tablet, <PageScroller reader={reader} />);
  await runAndRender(() => scrollTo(viewport, 1500));

  screen.unmount();

  expect(viewport.cameraRequest.camera.y).toBe(1500);
});

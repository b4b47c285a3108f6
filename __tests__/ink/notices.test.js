import {screen} from '@testing-library/react-native';
import FingerHint from '../../src/components/ink/finger_hint';
import SaveFailure from '../../src/components/ink/save_failure';
import {failCalls} from '../support/calls';
import {pressControl, renderWithStores} from '../support/components';
import {startAnnotating} from '../support/ink';

const FAILURE_TITLE = 'Annotations could not be saved';

async function renderFailedSave() {
  const {tablet, annotationSet, fileSystem, stylus} = await startAnnotating();
  const failure = failCalls(fileSystem, 'writeText', 'IO_FAILED');
  stylus.draw([200, 200]);
  await annotationSet.save();
  failure.mockRestore();
  await renderWithStores(tablet, <SaveFailure annotationSet={annotationSet} />);
}

test('a failed save is shown', async () => {
  await renderFailedSave();

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('a successful Retry removes the message of a failed save', async () => {
  await renderFailedSave();

  await pressControl('button', 'Retry');

  expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
});

test('finger drawing is offered the first time that a user annotates', async () => {
  const {tablet, ink} = await startAnnotating();

  await renderWithStores(tablet, <FingerHint ink={ink} />);

  expect(
    screen.getByRole('button', {name: 'Draw with finger'}),
  ).toBeOnTheScreen();
});

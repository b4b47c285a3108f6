import {screen} from '@testing-library/react-native';
import ConflictDialog from '../../src/components/sync/conflict_dialog';
import {pressControl, renderWithStores} from '../support/components';
import {launchConflictingPair, readLibraryStrokeIds} from '../support/sync';

async function renderConflict() {
  const {second} = await launchConflictingPair();
  await renderWithStores(second, <ConflictDialog />);
  return second;
}

test('each version has its stroke count and time', async () => {
  jest.setSystemTime(new Date('2027-01-08T14:05'));

  await renderConflict();

  expect(screen.getAllByText('1 stroke · 2:05 PM')).toHaveLength(2);
});

test.each([
  ['Keep this tablet', [['b']]],
  ['Keep other', [['a']]],
  ['Keep both', [['a'], ['b']]],
])('"%s" leaves the strokes %j', async (buttonName, expectedIds) => {
  const tablet = await renderConflict();

  await pressControl('button', buttonName);

  expect(await readLibraryStrokeIds(tablet)).toEqual(expectedIds);
});

import {fireEvent, screen} from '@testing-library/react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {renderContextMenu} from '../../support/device/context_menu';

const mockShowCommand = jest.fn();

jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => ({
  __esModule: true,
  default: () => ({show: () => mockShowCommand()}),
}));

beforeAll(() => {
  globalThis.nativeFabricUIManager = {};
});

test('the labelled button opens a press menu', () => {
  renderContextMenu({trigger: 'press'});

  fireEvent.press(screen.getByRole('button', {name: 'More'}));

  expect(mockShowCommand).toHaveBeenCalledTimes(1);
});

test('a long press opens a long-press menu', () => {
  renderContextMenu({trigger: 'longPress'});

  fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture);

  expect(mockShowCommand).toHaveBeenCalledTimes(1);
});

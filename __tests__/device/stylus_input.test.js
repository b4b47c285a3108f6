import {fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import StylusInput from '../../src/platform/stylus_input';
import {readModuleDefinition} from '../support/device/local_module';

test('a native batch of samples reaches onInput', () => {
  const onInput = jest.fn();
  const nativeEvent = {
    phase: 'move',
    toolType: 'eraser',
    buttons: 1,
    samples: [{x: 10, y: 20, pressure: 0.5, t: 1000}],
  };
  render(<StylusInput isEnabled onInput={onInput} />);

  fireEvent(screen.root, 'stylusInput', {nativeEvent});

  expect(onInput).toHaveBeenCalledWith(nativeEvent);
});

test('a native double tap reaches onDoubleTap', () => {
  const onDoubleTap = jest.fn();
  render(<StylusInput isEnabled onDoubleTap={onDoubleTap} />);

  fireEvent(screen.root, 'stylusDoubleTap');

  expect(onDoubleTap).toHaveBeenCalledTimes(1);
});

test('the native view declares the prop and the event that it is given', () => {
  render(<StylusInput isEnabled />);

  const definition = readModuleDefinition('StylusInput');
  const [, propName] = definition.match(/Prop\("(\w+)"/);
  const [, eventName] = definition.match(/Events\("(\w+)"/);

  expect(screen.root.props).toMatchObject({
    [propName]: true,
    [eventName]: expect.any(Function),
  });
});

test('the pages have their own active Gesture Handler root', () => {
  render(
    <StylusInput>
      <View testID="pages" />
    </StylusInput>,
  );

  const gestureRoot = screen.root.findByType(GestureHandlerRootView);

  expect(gestureRoot.props).toMatchObject({
    unstable_forceActive: true,
    children: {props: {testID: 'pages'}},
  });
});

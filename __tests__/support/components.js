import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {StoreContext} from '../../src/components/context/stores';
import {flushPromises} from './calls';

// jest-expo's mock of the native module has an outdated signature.
jest
  .spyOn(Image, 'getSize')
  .mockImplementation((uri, onSuccess) => onSuccess(300, 424));

/** Runs `task`, and renders what follows from it without any time passing. */
export function runAndRender(task = () => {}) {
  return act(async () => {
    task();
    await flushPromises();
  });
}

export async function renderWithStores({root}, element) {
  render(
    <StoreContext value={root}>
      <NavigationContainer>{element}</NavigationContainer>
    </StoreContext>,
  );
  await runAndRender();
}

export function pressControl(role, name) {
  return runAndRender(() => fireEvent.press(screen.getByRole(role, {name})));
}

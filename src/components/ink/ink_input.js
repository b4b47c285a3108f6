import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {useEnvironment} from '../context/stores';
import EraserOutline from './eraser_outline';

/** Wraps the scrolling pages, and takes the stylus from them while annotating. */
export default observer(function InkInput({reader, children}) {
  const {StylusInput} = useEnvironment();
  const {ink} = reader;
  return (
    <StylusInput
      isEnabled={ink.isAnnotating}
      onInput={ink.handleInput}
      onDoubleTap={() => ink.tools.toggleEraser()}
      style={styles.input}>
      {children}
      <EraserOutline eraser={ink.eraser} />
    </StylusInput>
  );
});

const styles = StyleSheet.create({input: {flex: 1, overflow: 'hidden'}});

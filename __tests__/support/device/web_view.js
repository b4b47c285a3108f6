import {useState} from 'react';
import {createFakeEngine} from '../../../dev/engine.fake';
import {storage} from './native_modules';

export const engine = createFakeEngine(storage);

/** Replaces react-native-webview with the fixed-page engine. */
export function WebView({ref, onMessage}) {
  // A new handler would restart the fake engine.
  const [handlers] = useState({
    onMessage: data => onMessage({nativeEvent: {data}}),
  });
  return <engine.EngineHost ref={ref} {...handlers} />;
}

// Android's WebViews share one renderer process, and keep it for reuse after the
// last one is destroyed. A new host would wait there for the parse that it
// should stop. On iOS each WebView has a process of its own.
import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';

const NativeRenderer = requireNativeModule('PageRenderer');

/** Remembers the process of the WebView that has just loaded. */
export async function trackEngineProcess() {
  if (Platform.OS === 'android') {
    await NativeRenderer.trackEngineProcess();
  }
}

export async function terminateEngineProcess() {
  if (Platform.OS === 'android') {
    await NativeRenderer.terminateEngineProcess();
  }
}

import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';
import {
  ENGINE_PAGE_PATH,
  LIBRARY_DIRECTORY,
  installEngine,
} from './engine_assets';
import {terminateEngineProcess, trackEngineProcess} from './engine_process';
import {toFileUri} from './file_uri';

const LIBRARY_URI = toFileUri(`${LIBRARY_DIRECTORY}/`);
const PAGE_SOURCE = {uri: LIBRARY_URI + ENGINE_PAGE_PATH};

// The library opens a URL that fails this list in the browser, so the list
// accepts everything and isEnginePage decides.
const ORIGIN_WHITELIST = ['*'];

// A terminated process exits asynchronously, and a new WebView must not join it.
const PROCESS_EXIT_DELAY_MS = 250;

/** iOS may report the same page under /private/var instead of /var. */
function isEnginePage({url}) {
  return url.startsWith('file:///') && url.endsWith(`/${ENGINE_PAGE_PATH}`);
}

async function prepareEngine() {
  await terminateEngineProcess();
  await Promise.all([
    installEngine(),
    new Promise(resolve => setTimeout(resolve, PROCESS_EXIT_DELAY_MS)),
  ]);
}

function useIsEnginePrepared(onError) {
  const [isPrepared, setIsPrepared] = useState(false);
  // A second call would terminate this host's own process.
  const preparationRef = useRef(null);
  useEffect(() => {
    preparationRef.current ??= prepareEngine();
    preparationRef.current.then(() => setIsPrepared(true), onError);
  }, [onError]);
  return isPrepared;
}

/** The `EngineHost` service: the engine's page in a WebView that is never seen. */
export default function EngineHost({ref, onMessage, onTerminate}) {
  const webViewRef = useRef(null);
  const isPrepared = useIsEnginePrepared(onTerminate);
  const handleTermination = () => onTerminate();

  useImperativeHandle(
    ref,
    () => ({postMessage: message => webViewRef.current.postMessage(message)}),
    [],
  );

  if (!isPrepared) {
    return null;
  }
  return (
    <View aria-hidden style={styles.container}>
      <WebView
        ref={webViewRef}
        source={PAGE_SOURCE}
        allowingReadAccessToURL={LIBRARY_URI}
        allowFileAccess
        allowFileAccessFromFileURLs
        originWhitelist={ORIGIN_WHITELIST}
        onShouldStartLoadWithRequest={isEnginePage}
        textZoom={100}
        minimumFontSize={1}
        onLoad={trackEngineProcess}
        onMessage={event => onMessage(event.nativeEvent.data)}
        onError={handleTermination}
        onContentProcessDidTerminate={handleTermination}
        onRenderProcessGone={handleTermination}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // With `display: 'none'`, iOS would never create the WebView.
  container: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    pointerEvents: 'none',
  },
});

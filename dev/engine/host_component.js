import {useEffect, useImperativeHandle, useRef} from 'react';

/** Wraps `startHost` (see connectHost) as the `EngineHost` service. */
export function createHostComponent(startHost) {
  return function FakeEngineHost({ref, onMessage, onTerminate}) {
    const hostRef = useRef(null);

    useImperativeHandle(
      ref,
      () => ({
        postMessage: message => hostRef.current.postMessage(message),
      }),
      [],
    );

    useEffect(() => {
      hostRef.current = startHost({onMessage, onTerminate});
      return hostRef.current.stop;
    }, [onMessage, onTerminate]);

    return null;
  };
}

import {useEffect, useSyncExternalStore} from 'react';
import {useEnvironment} from '../context/stores';

// Keeps the warm-up from competing with the first render for CPU time.
const WARM_UP_DELAY_MS = 500;

/** Mounts the engine's host, and a new one whenever EngineClient restarts it. */
export default function EngineView() {
  const {EngineHost, engineClient} = useEnvironment();
  const connection = useSyncExternalStore(
    engineClient.subscribe,
    engineClient.getConnection,
  );

  useEffect(() => {
    const timeout = setTimeout(
      () => engineClient.warmUp('hwp'),
      WARM_UP_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [engineClient]);

  return (
    <EngineHost
      key={connection.key}
      ref={connection.setHost}
      onMessage={connection.handleMessage}
      onTerminate={connection.handleTermination}
    />
  );
}

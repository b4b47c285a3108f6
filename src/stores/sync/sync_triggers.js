import {reaction} from 'mobx';
import {getEnv} from 'mobx-state-tree';

/** Connects the events that sync reacts to. Returns a function that disconnects. */
export function subscribeSyncTriggers(root) {
  const {annotations, library, settings, sync} = root;
  const {cloudDrive, networkMonitor} = getEnv(root);
  const disposers = [
    networkMonitor.subscribe(sync.handleNetworkChange),
    cloudDrive.subscribe(sync.reconnectDrive),
    annotations.subscribe(sync.handleDocumentChange),
    reaction(() => library.documents.size, sync.handleLibraryChange),
    // Opening a Reader fetches the latest ink, and leaving it uploads.
    reaction(() => [root.reader, root.isAppActive], sync.runSync),
    reaction(() => sync.conflicts.nextDocumentId, sync.conflicts.refreshPrompt),
    reaction(() => settings.syncEnabled, sync.handleSettingChange, {
      fireImmediately: true,
    }),
  ];
  return () => disposers.forEach(dispose => dispose());
}

import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SyncStatus} from '../../stores/enums/sync';
import {SECOND_MS} from '../../utils/units';
import Spinner from '../common/spinner';
import {useEnvironment, useStores} from '../context/stores';
import SettingsGroup from '../settings/settings_group';
import SettingsRow from '../settings/settings_row';
import SwitchRow from '../settings/switch_row';
import {formatSyncStatus} from './sync_messages';

// The status line counts whole minutes.
const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

const FAILURE_STATUSES = [
  SyncStatus.UNAVAILABLE,
  SyncStatus.ERROR,
  SyncStatus.CONFLICT,
];

function useCurrentTimeMs() {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}

export default observer(function SyncSettingsGroup() {
  const {t} = useTranslation();
  const {library, settings, sync} = useStores();
  const {canPickDirectory} = useEnvironment().cloudDrive;
  const nowMs = useCurrentTimeMs();
  const {status} = sync;
  const isUnavailable = status === SyncStatus.UNAVAILABLE;
  const hasFailure = settings.syncEnabled && FAILURE_STATUSES.includes(status);
  const scopeKey = canPickDirectory
    ? 'sync.scope.directory'
    : 'sync.scope.account';

  return (
    <SettingsGroup
      title={t('sync.title')}
      footer={`${t('sync.privacy')}\n${t(scopeKey)}`}>
      <SwitchRow
        icon={isUnavailable ? 'cloudOff' : 'cloud'}
        title={t('sync.switch')}
        subtitle={formatSyncStatus(t, sync, nowMs)}
        subtitleColor={hasFailure ? 'danger' : 'secondaryText'}
        disabled={isUnavailable}
        isOn={settings.syncEnabled}
        onChange={syncEnabled => settings.update({syncEnabled})}
      />
      {canPickDirectory && (
        <SettingsRow
          icon="directory"
          title={t('sync.directory.title')}
          subtitle={sync.connection.providerName ?? t('sync.directory.none')}
          hasChevron
          onPress={sync.pickDirectory}
        />
      )}
      {sync.conflicts.documentIds.map(documentId => (
        <SettingsRow
          key={documentId}
          icon="alert"
          title={t('sync.conflict.open')}
          subtitle={library.getDocument(documentId).title}
          hasChevron
          onPress={() => sync.showConflict(documentId)}
        />
      ))}
      {settings.syncEnabled && (
        <SettingsRow
          icon="refresh"
          title={t('sync.syncNow')}
          disabled={status === SyncStatus.OFFLINE}
          onPress={sync.syncNow}>
          {sync.activeSyncCount > 0 && (
            <Spinner label={t('sync.status.syncing')} />
          )}
        </SettingsRow>
      )}
      {/* The switch is disabled, and the next account must not get the library unasked. */}
      {settings.syncEnabled && isUnavailable && (
        <SettingsRow
          icon="clear"
          title={t('sync.turnOff')}
          subtitle={t('sync.turnOffHint')}
          onPress={() => settings.update({syncEnabled: false})}
        />
      )}
    </SettingsGroup>
  );
});

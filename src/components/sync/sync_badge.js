import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SyncState} from '../../stores/enums/sync';
import {TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Icon from '../common/icon';
import Touchable from '../common/touchable';
import {useEnvironment, useStores} from '../context/stores';
import {formatSyncError} from './sync_messages';

const ICON_SIZE = 18;

const STATE_ICONS = {
  [SyncState.PENDING]: 'cloudUpload',
  [SyncState.SYNCED]: 'cloudCheck',
  [SyncState.CONFLICT]: 'alert',
  [SyncState.ERROR]: 'cloudAlert',
};

/** A document's `syncState`. A conflict or an error is a button that explains it. */
export default observer(function SyncBadge({document}) {
  const {t} = useTranslation();
  const {sync} = useStores();
  const {toast} = useEnvironment();
  const {id, syncState} = document;
  if (syncState === SyncState.LOCAL_ONLY) {
    return null;
  }

  function showError() {
    const {failure} = sync.queues.getQueue(id);
    toast.showMessage(formatSyncError(t, failure?.errorCode));
  }

  const onPress = {
    [SyncState.CONFLICT]: () => sync.showConflict(id),
    [SyncState.ERROR]: showError,
  }[syncState];
  const label = t(`sync.states.${syncState}`);
  const iconProps = {name: STATE_ICONS[syncState], size: ICON_SIZE};
  return onPress ? (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      <Icon {...iconProps} color="danger" />
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.image}>
      <Icon {...iconProps} color="secondaryText" />
    </View>
  );
});

const styles = StyleSheet.create({
  image: {pointerEvents: 'none'},
  // A full touch target that takes only the icon's space in the layout.
  button: {
    padding: (TOUCH_TARGET_SIZE - ICON_SIZE) / 2,
    margin: -(TOUCH_TARGET_SIZE - ICON_SIZE) / 2,
  },
});

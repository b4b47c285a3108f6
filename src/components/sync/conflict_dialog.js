import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findConflictFocuses} from '../../utils/sync/conflict_preview';
import {ConflictChoice} from '../../utils/sync/conflict_resolution';
import Button from '../common/button';
import Dialog from '../common/dialog';
import ErrorText from '../common/error_text';
import {formatError} from '../common/format_error';
import {useStores} from '../context/stores';
import ConflictVersion from './conflict_version';
import {usePreviewSource} from './use_preview_source';

const DIALOG_WIDTH = 560;

function VersionComparison({document, prompt}) {
  const {t} = useTranslation();
  const source = usePreviewSource(document);
  const {localVersion, remoteVersion} = prompt;
  const [localFocus, remoteFocus] = useMemo(
    () =>
      findConflictFocuses(
        localVersion.annotationSet,
        remoteVersion.annotationSet,
      ),
    [localVersion, remoteVersion],
  );
  return (
    <View style={styles.row}>
      <ConflictVersion
        label={t('sync.conflict.local')}
        version={localVersion}
        otherVersion={remoteVersion}
        source={source}
        focus={localFocus}
      />
      <ConflictVersion
        label={t('sync.conflict.remote')}
        version={remoteVersion}
        otherVersion={localVersion}
        source={source}
        focus={remoteFocus}
      />
    </View>
  );
}

const ChoiceButton = observer(function ChoiceButton({choice, ...props}) {
  const {t} = useTranslation();
  const {conflicts} = useStores().sync;
  return (
    <Button
      title={t(`sync.conflict.${choice}`)}
      disabled={conflicts.isResolving}
      onPress={() => conflicts.resolvePrompt(choice)}
      {...props}
    />
  );
});

/** Asks which of two versions to keep. It never appears over a Reader. */
export default observer(function ConflictDialog() {
  const {t} = useTranslation();
  const {library, sync} = useStores();
  const {prompt, errorCode, isResolving, postponePrompt} = sync.conflicts;
  const document = prompt && library.getDocument(prompt.documentId);
  if (!document) {
    return null;
  }
  return (
    <Dialog
      key={document.id}
      title={t('sync.conflict.title')}
      message={t('sync.conflict.message', {title: document.title})}
      maxWidth={DIALOG_WIDTH}
      onClose={postponePrompt}>
      <View style={styles.content}>
        <VersionComparison document={document} prompt={prompt} />
        <View style={styles.row}>
          {[ConflictChoice.KEEP_LOCAL, ConflictChoice.KEEP_REMOTE].map(
            choice => (
              <ChoiceButton
                key={choice}
                choice={choice}
                variant="secondary"
                style={styles.sideButton}
              />
            ),
          )}
        </View>
        <ChoiceButton
          choice={ConflictChoice.KEEP_BOTH}
          accessibilityHint={t('sync.conflict.keepBothHint')}
        />
        {errorCode && (
          <ErrorText message={formatError(t, errorCode)} style={styles.error} />
        )}
        <Button
          title={t('sync.conflict.postpone')}
          variant="plain"
          disabled={isResolving}
          style={styles.postponeButton}
          onPress={postponePrompt}
        />
      </View>
    </Dialog>
  );
});

const styles = StyleSheet.create({
  content: {gap: 12},
  row: {flexDirection: 'row', gap: 16},
  sideButton: {flex: 1, paddingHorizontal: 12},
  error: {textAlign: 'center'},
  postponeButton: {marginTop: -8, marginBottom: -12},
});

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DuplicateChoice} from '../../stores/enums/import';
import Button from '../common/button';
import Dialog from '../common/dialog';

const {IMPORT_COPY, OPEN_EXISTING} = DuplicateChoice;

export default function DuplicateDialog({
  documentTitle,
  hasDifferentAnnotations,
  onChoose,
  onCancel,
}) {
  const {t} = useTranslation();
  const messageKey = hasDifferentAnnotations
    ? 'library.duplicate.differentAnnotations'
    : 'library.duplicate.message';
  // The primary choice never discards the package's annotations.
  const [primaryChoice, secondaryChoice] = hasDifferentAnnotations
    ? [IMPORT_COPY, OPEN_EXISTING]
    : [OPEN_EXISTING, IMPORT_COPY];
  return (
    <Dialog
      title={t('library.duplicate.title')}
      message={t(messageKey, {title: documentTitle})}
      onClose={onCancel}>
      <View style={styles.buttons}>
        <Button
          title={t(`library.duplicate.${primaryChoice}`)}
          onPress={() => onChoose(primaryChoice)}
        />
        <Button
          variant="secondary"
          title={t(`library.duplicate.${secondaryChoice}`)}
          onPress={() => onChoose(secondaryChoice)}
        />
        <Button variant="plain" title={t('common.cancel')} onPress={onCancel} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({buttons: {gap: 8, marginBottom: -8}});

import groupBy from 'lodash/groupBy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Dialog from '../common/dialog';
import Text from '../common/text';
import FailedFileRow from '../files/failed_file_row';
import FileFailureDialog from '../files/file_failure_dialog';

/** The files that failed for one reason. */
function FailureGroup({errorCode, failures}) {
  const {t} = useTranslation();
  return (
    <View style={styles.group}>
      <View style={styles.reason}>
        <Text variant="label">{t(`errors.${errorCode}.title`)}</Text>
        <Text variant="caption" color="secondaryText">
          {t(`errors.${errorCode}.hint`)}
        </Text>
      </View>
      {failures.map(({fileName}, index) => (
        <FailedFileRow key={index} fileName={fileName} />
      ))}
    </View>
  );
}

export default function ImportFailureDialog({failures, onClose}) {
  const {t} = useTranslation();
  if (failures.length === 1) {
    return <FileFailureDialog {...failures[0]} onClose={onClose} />;
  }
  const groups = Object.entries(groupBy(failures, 'errorCode'));
  return (
    <Dialog
      title={t('library.importFailed', {count: failures.length})}
      maxWidth={480}
      actions={[{title: t('common.ok'), onPress: onClose}]}
      onClose={onClose}>
      {groups.map(([errorCode, group]) => (
        <FailureGroup key={errorCode} errorCode={errorCode} failures={group} />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({group: {gap: 8}, reason: {gap: 2}});

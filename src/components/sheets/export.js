import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {ScrollView, useSheetRef} from 'react-native-actions-sheet';
import {ExportDestination} from '../../stores/enums/export';
import {PACKAGE_EXTENSION} from '../../utils/files/formats';
import Button from '../common/button';
import Sheet from '../common/sheet';
import Text from '../common/text';
import PageChoice from '../export/page_choice';
import FileRow from '../files/file_row';
import DocumentCover from '../library/document_cover';

function getHintKey({extension, pageChoice}) {
  if (pageChoice) {
    return 'pdf';
  }
  return extension === PACKAGE_EXTENSION ? 'package' : 'original';
}

/** `payload` is the Exporter's prompt. The sheet's result is the answer. */
export default function ExportSheet({payload}) {
  const {document, fileName, pageChoice} = payload;
  const {t} = useTranslation();
  const sheetRef = useSheetRef();
  const [isAnnotatedOnly, setAnnotatedOnly] = useState(false);
  const chooseDestination = destination =>
    sheetRef.current.hide({destination, isAnnotatedOnly});

  return (
    // iOS cannot present the share sheet while a Modal is being dismissed. So
    // there the sheet is a plain view, and `aria-modal` confines VoiceOver.
    <View aria-modal style={styles.window}>
      <Sheet title={t('library.export.title')} isModal={Platform.OS !== 'ios'}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <FileRow
            leading={<DocumentCover document={document} isSmall />}
            fileName={fileName}>
            <Text variant="caption" color="secondaryText">
              {t(`library.export.hint.${getHintKey(payload)}`)}
            </Text>
          </FileRow>
          {pageChoice && (
            <PageChoice
              pageCount={document.pageCount}
              annotatedPageCount={pageChoice.annotatedPageCount}
              isAnnotatedOnly={isAnnotatedOnly}
              onChange={setAnnotatedOnly}
            />
          )}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon="directory"
              title={t('library.export.save')}
              onPress={() => chooseDestination(ExportDestination.FILES)}
              style={styles.button}
            />
            <Button
              icon="share"
              title={t('library.export.share')}
              onPress={() => chooseDestination(ExportDestination.SHARE_SHEET)}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  content: {gap: 16, paddingHorizontal: 24, paddingTop: 8, paddingBottom: 24},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 12, marginTop: 4},
  button: {flexGrow: 1, flexBasis: 150, minHeight: 50},
});

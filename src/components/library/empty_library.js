import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Button from '../common/button';
import Text from '../common/text';
import {useStores} from '../context/stores';
import DocumentsIllustration from './documents_illustration';

export default function EmptyLibrary() {
  const {t} = useTranslation();
  const {importer} = useStores();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}>
      <DocumentsIllustration />
      <Text role="heading" variant="title" style={styles.title}>
        {t('library.empty.title')}
      </Text>
      <Text color="secondaryText" style={styles.message}>
        {t('library.empty.message')}
      </Text>
      <Button
        icon="add"
        title={t('library.import')}
        onPress={importer.pickAndImport}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingTop: 24,
    paddingBottom: 120,
  },
  title: {marginTop: 28, fontSize: 22, textAlign: 'center'},
  message: {
    maxWidth: 290,
    marginTop: 10,
    marginBottom: 24,
    textAlign: 'center',
  },
});

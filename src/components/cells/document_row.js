import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../../theme/tokens';
import MenuButton from '../common/menu_button';
import Text from '../common/text';
import {useWindowClass} from '../common/use_window_class';
import DocumentButton from '../library/document_button';
import DocumentCover from '../library/document_cover';
import DocumentDetails from '../library/document_details';
import ReadingProgress from '../library/reading_progress';
import {useDocumentLabels} from '../library/use_document_labels';
import {useDocumentMenu} from '../library/use_document_menu';
import SyncBadge from '../sync/sync_badge';

/** A document in the Library's list. */
export default observer(function DocumentRow({document, onOpenDialog}) {
  const {isCompact} = useWindowClass();
  const labels = useDocumentLabels(document);
  const menu = useDocumentMenu(document, onOpenDialog);
  return (
    <View style={styles.row}>
      <DocumentButton
        document={document}
        label={labels.accessibleLabel}
        menu={menu}
        containerStyle={styles.buttonContainer}
        style={styles.button}>
        <DocumentCover document={document} isSmall hasProgress={isCompact} />
        <View style={styles.lines}>
          <Text variant="label" numberOfLines={2}>
            {document.title}
          </Text>
          <DocumentDetails
            format={document.format}
            labels={[labels.pageCountLabel, labels.dateLabel]}
          />
        </View>
        {!isCompact && (
          <ReadingProgress document={document} style={styles.progress} />
        )}
      </DocumentButton>
      <View style={!isCompact && styles.badgeColumn}>
        <SyncBadge document={document} />
      </View>
      <MenuButton {...menu} icon="more" color="secondaryText" />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 4},
  buttonContainer: {flex: 1},
  button: {flexDirection: 'row', alignItems: 'center', gap: 16},
  lines: {flex: 1, gap: 6},
  progress: {width: 120, marginRight: 12},
  badgeColumn: {width: TOUCH_TARGET_SIZE, alignItems: 'center'},
});

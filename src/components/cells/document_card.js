import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {TYPOGRAPHY} from '../../theme/typography';
import MenuButton from '../common/menu_button';
import Text from '../common/text';
import {COVER_FRAME_ASPECT_RATIO} from '../library/cover_frame';
import DocumentButton from '../library/document_button';
import DocumentCover from '../library/document_cover';
import DocumentDetails from '../library/document_details';
import {useDocumentLabels} from '../library/use_document_labels';
import {useDocumentMenu} from '../library/use_document_menu';
import SyncBadge from '../sync/sync_badge';

/** A document in the Library's grid. */
export default observer(function DocumentCard({document, onOpenDialog}) {
  const labels = useDocumentLabels(document);
  const menu = useDocumentMenu(document, onOpenDialog);
  return (
    <View>
      <DocumentButton
        document={document}
        label={labels.accessibleLabel}
        menu={menu}>
        <DocumentCover document={document} hasProgress />
        <Text variant="label" numberOfLines={2} style={styles.title}>
          {document.title}
        </Text>
        <DocumentDetails
          format={document.format}
          labels={[labels.pageCountLabel, labels.dateLabel]}
          style={styles.details}
        />
      </DocumentButton>
      {/* A screen reader cannot reach a control inside another button. */}
      <View style={styles.overlay}>
        <View style={styles.coverSpacer} />
        <View style={styles.controls}>
          <MenuButton
            {...menu}
            icon="more"
            color="secondaryText"
            style={styles.menuButton}
          />
          <SyncBadge document={document} />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  title: {
    minHeight: 2 * TYPOGRAPHY.label.lineHeight,
    marginTop: 10,
    marginRight: 26,
  },
  details: {marginTop: 4, marginRight: 20},
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  coverSpacer: {aspectRatio: COVER_FRAME_ASPECT_RATIO, pointerEvents: 'none'},
  controls: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  // Aligns the icon, not its touch target, with the title and the cover's edge.
  menuButton: {marginTop: -2, marginRight: -12},
});

import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {SyncState} from '../../stores/enums/sync';
import {TYPOGRAPHY} from '../../theme/typography';
import MenuButton from '../common/menu_button';
import Text from '../common/text';
import {useFontScale} from '../common/use_font_scale';
import {COVER_FRAME_ASPECT_RATIO} from '../library/cover_frame';
import DocumentButton from '../library/document_button';
import DocumentCover from '../library/document_cover';
import DocumentDetails from '../library/document_details';
import {useDocumentLabels} from '../library/use_document_labels';
import {useDocumentMenu} from '../library/use_document_menu';
import SyncBadge from '../sync/sync_badge';

const TITLE_LINE_COUNT = 2;

/** A document in the Library's grid. All cards have the same height. */
export default observer(function DocumentCard({document, onOpenDialog}) {
  const labels = useDocumentLabels(document);
  const menu = useDocumentMenu(document, onOpenDialog);
  const fontScale = useFontScale();
  const minHeight = TITLE_LINE_COUNT * TYPOGRAPHY.label.lineHeight * fontScale;
  const hasSyncBadge = document.syncState !== SyncState.LOCAL_ONLY;
  return (
    <View>
      <DocumentButton
        document={document}
        label={labels.accessibleLabel}
        menu={menu}>
        <DocumentCover document={document} hasProgress />
        <Text
          variant="label"
          numberOfLines={TITLE_LINE_COUNT}
          style={[styles.title, {minHeight}]}>
          {document.title}
        </Text>
        <DocumentDetails
          format={document.format}
          labels={[labels.pageCountLabel, labels.dateLabel]}
          style={[styles.details, hasSyncBadge && styles.besideBadge]}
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
  title: {marginTop: 10, marginRight: 26},
  details: {marginTop: 4, flexWrap: 'nowrap'},
  besideBadge: {marginRight: 22},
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

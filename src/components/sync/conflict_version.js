import isEqual from 'lodash/isEqual';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getDateLabelKey} from '../../utils/library/date_label';
import Text from '../common/text';
import ConflictPage from './conflict_page';

/** The title and the bookmarks are mentioned only where the versions differ. */
function describeVersion(t, version, otherVersion) {
  const {strokes, bookmarks, updatedAt} = version.annotationSet;
  const date = new Date(updatedAt);
  const time = t(`sync.conflict.time.${getDateLabelKey(date, new Date())}`, {
    date,
  });
  const lines = [
    `${t('sync.conflict.strokeCount', {count: strokes.length})} · ${time}`,
  ];
  if (!isEqual(bookmarks, otherVersion.annotationSet.bookmarks)) {
    lines.push(t('sync.conflict.bookmarkCount', {count: bookmarks.length}));
  }
  if (version.title !== otherVersion.title) {
    lines.push(t('sync.conflict.versionTitle', {title: version.title}));
  }
  return lines;
}

/** One side of the conflict dialog. */
export default function ConflictVersion({
  label,
  version,
  otherVersion,
  source,
  focus,
}) {
  const {t} = useTranslation();
  return (
    <View role="group" aria-label={label} style={styles.column}>
      <ConflictPage
        source={source}
        focus={focus}
        strokes={version.annotationSet.strokes}
      />
      <View accessible>
        <Text variant="label">{label}</Text>
        {describeVersion(t, version, otherVersion).map(line => (
          <Text
            key={line}
            variant="caption"
            color="secondaryText"
            numberOfLines={3}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({column: {flex: 1, gap: 10}});

import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../common/icon';
import ProgressBar from '../common/progress_bar';
import Text from '../common/text';
import CoverFrame from '../library/cover_frame';

/** A document on its way from the cloud drive. Its title is not known yet. */
export default function DownloadCell({progress, isRow}) {
  const {t} = useTranslation();
  const title = t('library.download.title');
  return (
    <View style={isRow ? styles.row : styles.card}>
      <CoverFrame isSmall={isRow}>
        <Icon name="cloudDownload" size={isRow ? 22 : 40} color="accent" />
        <ProgressBar progress={progress} label={title} style={styles.bar} />
      </CoverFrame>
      <View style={styles.lines}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {t('library.download.progress', {
            percent: Math.round(progress * 100),
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  row: {flexDirection: 'row', alignItems: 'center', gap: 16},
  bar: {width: '56%', marginTop: '8%'},
  lines: {flexShrink: 1, gap: 4},
});

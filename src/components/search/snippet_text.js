import {StyleSheet, Text as NativeText} from 'react-native';
import {FONT_FAMILY} from '../../theme/typography';
import Text from '../common/text';

/** Shows {prefix, matchedText, suffix} with the match in bold. */
export default function SnippetText({snippet, matchStyle, ...props}) {
  return (
    <Text numberOfLines={2} {...props}>
      {snippet.prefix}
      <NativeText style={[styles.match, matchStyle]}>
        {snippet.matchedText}
      </NativeText>
      {snippet.suffix}
    </Text>
  );
}

const styles = StyleSheet.create({
  match: {fontFamily: FONT_FAMILY.bold},
});

import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getRectFrame} from '../../utils/geometry/page_coordinates';
import {getTextLines} from '../../utils/text/geometry';
import {useEnvironment} from '../context/stores';
import {useTextLayer} from './use_text_layer';

/** The page's heading has no text under it, so it takes the top margin. */
const HEADING_RECT = {x: 0, y: 0, w: 1, h: 0.03};

function useScreenReaderEnabled() {
  const {screenReader} = useEnvironment();
  const [isEnabled, setEnabled] = useState(false);
  useEffect(() => screenReader.subscribe(setEnabled), [screenReader]);
  return isEnabled;
}

function listAccessibleLines(textLayer) {
  return getTextLines(textLayer).map(({start, end, rect}) => ({
    start,
    rect,
    text: textLayer.text.slice(start, end),
  }));
}

function AccessibleText({text, rect, pageFrame, role}) {
  const {x: left, y: top, width, height} = getRectFrame(rect, pageFrame);
  return (
    <View
      accessible
      role={role}
      aria-label={text}
      style={[styles.text, {left, top, width, height}]}
    />
  );
}

const AccessiblePage = observer(function AccessiblePage({reader, pageIndex}) {
  const {t} = useTranslation();
  const textLayer = useTextLayer(reader.session, pageIndex);
  const lines = textLayer ? listAccessibleLines(textLayer) : [];
  const pageFrame = reader.viewport.getContentFrame(pageIndex);
  return (
    <>
      <AccessibleText
        role="heading"
        text={t('common.pageNumber', {number: pageIndex + 1})}
        rect={HEADING_RECT}
        pageFrame={pageFrame}
      />
      {lines.map(({start, text, rect}) => (
        <AccessibleText
          key={start}
          text={text}
          rect={rect}
          pageFrame={pageFrame}
        />
      ))}
    </>
  );
});

/** While a screen reader is on, puts an invisible element over each line. */
export default function PageText(props) {
  return useScreenReaderEnabled() && <AccessiblePage {...props} />;
}

const styles = StyleSheet.create({text: {position: 'absolute'}});

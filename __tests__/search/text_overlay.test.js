import {render, screen} from '@testing-library/react-native';
import {ThemeContext} from '../../src/components/context/theme';
import TextOverlay from '../../src/components/reader/text_overlay';
import {THEMES} from '../../src/theme/themes';

const PAGE_SIZE = {width: 1000, height: 1000};

test('an overlay has a size in whole points, as a native Svg needs', () => {
  render(
    <ThemeContext value={THEMES.light}>
      <TextOverlay
        testID="overlay"
        rects={[{x: 0.1, y: 0.2, w: 0.7003, h: 0.0179}]}
        pageSize={PAGE_SIZE}
        region={{x: 0, y: 0, ...PAGE_SIZE}}
        color="#FFE94D"
      />
    </ThemeContext>,
  );

  expect(screen.getByTestId('overlay')).toHaveStyle({width: 704, height: 22});
});

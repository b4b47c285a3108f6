import {renderContextMenu} from '../../support/device/context_menu';

test('an icon becomes its SF Symbol', () => {
  const menu = renderContextMenu();

  expect(menu.props.actions[1]).toMatchObject({
    image: 'trash',
    attributes: {destructive: true},
  });
});

test.each([
  ['sepia', 'light'],
  ['dark', 'dark'],
])('the %s theme has a %s menu', (themeName, themeVariant) => {
  const menu = renderContextMenu({themeName});

  expect(menu.props.themeVariant).toBe(themeVariant);
});

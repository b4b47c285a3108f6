import {renderContextMenu} from '../support/device/context_menu';

test.each(['press', 'longPress'])(
  'a %s menu reports the selected id',
  trigger => {
    const onSelect = jest.fn();
    const menu = renderContextMenu({trigger, onSelect});

    menu.props.onPressAction({nativeEvent: {event: 'delete'}});

    expect(onSelect).toHaveBeenCalledWith('delete');
  },
);

test('only an action that can be checked has a state', () => {
  const menu = renderContextMenu();

  expect(menu.props.actions.map(({state}) => state)).toEqual(['on', undefined]);
});

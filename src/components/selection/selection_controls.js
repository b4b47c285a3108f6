import {observer} from 'mobx-react';
import {intersectFrames, translateFrame} from '../../utils/geometry/frames';
import {
  getBoundingRect,
  getRectFrame,
} from '../../utils/geometry/page_coordinates';
import {getHandles} from '../../utils/text/selection_layout';
import {useBackAction} from '../common/use_back_action';
import SelectionHandle from './selection_handle';
import SelectionMenu from './selection_menu';

/**
 * The menu and the touch targets of the handles. They float over the page area,
 * so that they do not compete with its gestures and no page clips them.
 */
export default observer(function SelectionControls({reader}) {
  const {selection, viewport} = reader;
  useBackAction(selection.isActive, selection.clear);
  if (!selection.isActive) {
    return null;
  }

  const pageFrame = viewport.getPageFrame(selection.pageIndex);

  const bounds = getBoundingRect(selection.lines.map(({rect}) => rect));
  const selectionFrame = translateFrame(
    getRectFrame(bounds, pageFrame),
    pageFrame,
  );
  const isInView = intersectFrames(selectionFrame, viewport.frame) !== null;

  return (
    <>
      {getHandles(selection.lines, pageFrame).map(({edge, knob}) => (
        <SelectionHandle
          key={edge}
          selection={selection}
          edge={edge}
          {...translateFrame(knob, pageFrame)}
        />
      ))}
      {isInView && !selection.isDragging && (
        <SelectionMenu
          selection={selection}
          selectionFrame={selectionFrame}
          viewportSize={viewport.frame}
        />
      )}
    </>
  );
});

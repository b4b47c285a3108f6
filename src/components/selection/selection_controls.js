import {observer} from 'mobx-react';
import {intersectFrames} from '../../utils/layout/frames';
import {getBoundingRect} from '../../utils/text/geometry';
import {getRectFrame} from '../../utils/text/page_frames';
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
  const moveToViewport = frame => ({
    ...frame,
    x: pageFrame.x + frame.x,
    y: pageFrame.y + frame.y,
  });
  const bounds = getBoundingRect(selection.lines.map(({rect}) => rect));
  const selectionFrame = moveToViewport(getRectFrame(bounds, pageFrame));
  const isInView = intersectFrames(selectionFrame, viewport.frame) !== null;

  return (
    <>
      {getHandles(selection.lines, pageFrame).map(({edge, knob}) => (
        <SelectionHandle
          key={edge}
          selection={selection}
          edge={edge}
          {...moveToViewport(knob)}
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

import clamp from 'lodash/clamp';
import {getRectFrame} from '../geometry/page_coordinates';
import {DIRECTION_VECTORS} from './direction';

export const KNOB_RADIUS = 6;

// The menu leaves room for a handle's touch target.
const MENU_GAP = 28;
const MENU_SIDE_MARGIN = 8;

// The annotation toolbar and the page indicator float within this margin.
const MENU_END_MARGIN = 72;

function getHandle(line, edge, pageSize) {
  const {x, y, width, height} = getRectFrame(line.rect, pageSize);
  const sign = edge === 'start' ? -1 : 1;
  const outwardX = sign * DIRECTION_VECTORS[line.direction].x;
  const outwardY = sign * DIRECTION_VECTORS[line.direction].y;
  const caret = {
    x: x + ((1 + outwardX) * width) / 2,
    y: y + ((1 + outwardY) * height) / 2,
  };
  const moveAcrossLine = distance => ({
    x: caret.x - outwardY * distance,
    y: caret.y + outwardX * distance,
  });
  const halfThickness = (line.isVertical ? width : height) / 2;
  return {
    edge,
    caret,
    tip: moveAcrossLine(-halfThickness),
    knob: moveAcrossLine(halfThickness + KNOB_RADIUS),
  };
}

/**
 * Returns the two handles of selected `lines`, in the units of `pageSize`. A
 * handle crosses its line at `caret`, from `tip` to `knob`. The start's knob is
 * above the text and the end's below it.
 */
export function getHandles(lines, pageSize) {
  return [
    getHandle(lines[0], 'start', pageSize),
    getHandle(lines[lines.length - 1], 'end', pageSize),
  ];
}

/** Positions the menu above the selection, else below it, and always in view. */
export function getMenuPosition(selectionFrame, menuSize, viewportSize) {
  const {x, y, width, height} = selectionFrame;
  const topAbove = y - MENU_GAP - menuSize.height;
  return {
    left: clamp(
      x + (width - menuSize.width) / 2,
      MENU_SIDE_MARGIN,
      viewportSize.width - menuSize.width - MENU_SIDE_MARGIN,
    ),
    top: clamp(
      topAbove >= MENU_END_MARGIN ? topAbove : y + height + MENU_GAP,
      MENU_END_MARGIN,
      viewportSize.height - menuSize.height - MENU_END_MARGIN,
    ),
  };
}

/** Converts a normalized Rect to a frame in the units of `pageSize`. */
export function getRectFrame({x, y, w, h}, {width, height}) {
  return {x: x * width, y: y * height, width: w * width, height: h * height};
}

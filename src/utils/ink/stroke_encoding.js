const POINT_FIELD_COUNT = 4;

function hasOnlyKnownFields(point) {
  return Object.keys(point).length === POINT_FIELD_COUNT;
}

/**
 * Returns a stroke as it is stored on the device, with `points` as one list of
 * x, y, pressure and t. That halves the text, which crosses to native code as
 * base64. Points with fields that this release does not know stay objects.
 */
export function encodeStroke(stroke) {
  if (!stroke.points.every(hasOnlyKnownFields)) {
    return stroke;
  }
  const numbers = [];
  stroke.points.forEach(({x, y, pressure, t}) =>
    numbers.push(x, y, pressure, t),
  );
  return {...stroke, points: numbers};
}

export function decodeStroke(storedStroke) {
  const numbers = storedStroke.points;
  if (typeof numbers[0] !== 'number') {
    return storedStroke;
  }
  const points = [];
  for (let index = 0; index < numbers.length; index += POINT_FIELD_COUNT) {
    points.push({
      x: numbers[index],
      y: numbers[index + 1],
      pressure: numbers[index + 2],
      t: numbers[index + 3],
    });
  }
  return {...storedStroke, points};
}

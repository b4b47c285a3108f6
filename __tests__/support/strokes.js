import {randomUUID} from 'node:crypto';
import {getToolOpacity} from '../../src/utils/ink/tools';

/** Converts `[x, y, pressure?]` entries to a stroke's points, 8 ms apart. */
export function createPoints(coordinates) {
  return coordinates.map(([x, y, pressure = 0.5], index) => ({
    x,
    y,
    pressure,
    t: index * 8,
  }));
}

/** A valid stroke with a new id: a pen stroke on the first page by default. */
export function createStroke({tool = 'pen', ...fields} = {}) {
  return {
    id: randomUUID(),
    documentId: '00000000-0000-4000-8000-000000000000',
    pageIndex: 0,
    tool,
    color: '#2563EB',
    width: 1.5,
    opacity: getToolOpacity(tool),
    points: createPoints([
      [0.2, 0.3],
      [0.3, 0.32],
      [0.4, 0.3],
    ]),
    createdAt: '2026-03-02T09:00:00.000Z',
    ...fields,
  };
}

/** Adds one stroke to a Library document, saves it and returns it. */
export async function drawStroke(tablet, documentId, fields) {
  const {annotations} = tablet.root;
  const stroke = createStroke({documentId, ...fields});
  const annotationSet = await annotations.open(documentId);
  annotationSet.addStrokes([stroke]);
  await annotations.close(documentId);
  return stroke;
}

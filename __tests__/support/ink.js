import {launchTablet} from './tablet';

export const A4_SIZE = {width: 595, height: 842};

const SAMPLE_INTERVAL_MS = 4;

export function getIds(strokes) {
  return strokes.map(stroke => stroke.id);
}

/** A tablet with one document, and a reader of what is on its disk. */
export async function launchWithDocument(content) {
  const tablet = await launchTablet();
  const {id: documentId} = await tablet.importDocument(content);
  const {annotationStorage, paths} = tablet.environment;
  const documentDirectory = paths.getDocumentDirectory(documentId);
  return {
    tablet,
    documentId,
    documentDirectory,
    annotations: tablet.root.annotations,
    fileSystem: tablet.services.fileSystem,
    deviceId: tablet.root.settings.deviceId,
    readStoredSet: async () =>
      (await annotationStorage.readVersion(documentDirectory)).annotationSet,
  };
}

/** Sends input events. A position is `[x, y, pressure?]` in the viewport. */
export function createPointer(ink, {toolType = 'stylus', buttons = 0} = {}) {
  function send(phase, positions) {
    const samples = positions.map(([x, y, pressure = 0.5], index) => ({
      x,
      y,
      pressure,
      t: Date.now() + index * SAMPLE_INTERVAL_MS,
    }));
    ink.handleInput({phase, toolType, buttons, samples});
  }
  return {
    press: position => send('begin', [position]),
    move: (...positions) => send('move', positions),
    lift: () => send('end', []),
    cancel: () => send('cancel', []),
    draw(firstPosition, ...positions) {
      send('begin', [firstPosition]);
      positions.forEach(position => send('move', [position]));
      send('end', []);
    },
  };
}

/** Opens a document for annotation in a viewport of 1000 x 800 points. */
export async function startAnnotating(content) {
  const context = await launchWithDocument(content);
  const {root} = context.tablet;
  await root.openReader(context.documentId);
  const {reader} = root;
  const {ink, annotationSet} = reader;
  reader.viewport.resize({width: 1000, height: 800});
  ink.toggleAnnotating();
  return {
    ...context,
    root,
    reader,
    ink,
    annotationSet,
    stylus: createPointer(ink),
    finger: createPointer(ink, {toolType: 'finger'}),
    getStrokes: (pageIndex = 0) => annotationSet.getPageStrokes(pageIndex),
    /** Converts a point that is normalized to a page to a position. */
    getPosition(x, y, pageIndex = 0) {
      const frame = reader.viewport.getPageFrame(pageIndex);
      return [frame.x + x * frame.width, frame.y + y * frame.height];
    },
  };
}

/** Calls `callback` in the middle of the next commit, before its rename. */
export function runDuringNextCommit(fileSystem, callback) {
  const {moveFile} = fileSystem;
  const spy = jest.spyOn(fileSystem, 'moveFile');
  spy.mockImplementation((sourcePath, targetPath) => {
    if (targetPath.includes('/annotations/')) {
      spy.mockRestore();
      callback();
    }
    return moveFile(sourcePath, targetPath);
  });
}

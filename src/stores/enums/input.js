/** The `phase` of an ink input event. The native StylusInput views send these. */
export const InputPhase = Object.freeze({
  BEGIN: 'begin',
  MOVE: 'move',
  END: 'end',
  CANCEL: 'cancel',
});

/** The `toolType` of an ink input event. ERASER is the back end of a stylus. */
export const InputToolType = Object.freeze({
  STYLUS: 'stylus',
  ERASER: 'eraser',
  FINGER: 'finger',
});

/** The title and the hint of an ErrorCode, on two lines. */
export function formatError(t, errorCode) {
  return `${t(`errors.${errorCode}.title`)}\n${t(`errors.${errorCode}.hint`)}`;
}

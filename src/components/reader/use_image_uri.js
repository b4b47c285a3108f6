import {useEffect, useRef, useState} from 'react';
import {AppError, ErrorCode, isCancellation} from '../../utils/errors';

/**
 * Requests `image` while `priority` is not null, and drops the request on
 * unmount. Pass `handleLoadError` to the Image that shows `uri`.
 */
export function useImageUri({session, image, priority, onError}) {
  const [uri, setUri] = useState(null);
  const hasRetriedRef = useRef(false);

  useEffect(() => {
    if (uri !== null || priority === null) {
      return undefined;
    }
    const controller = new AbortController();
    const {pageIndex, scale, region, isDark} = image;
    const {signal} = controller;
    session
      .requestImage({pageIndex, scale, region, isDark, priority, signal})
      .then(setUri, error => {
        if (!isCancellation(error)) {
          onError(error);
        }
      });
    return () => controller.abort();
  }, [session, image, priority, uri, onError]);

  /** The system can clear the cache between a request and the file's loading. */
  function handleLoadError() {
    setUri(null);
    if (hasRetriedRef.current) {
      onError(new AppError(ErrorCode.IO_FAILED, `uri ${uri} failed to load`));
    }
    hasRetriedRef.current = true;
  }

  return {uri, handleLoadError};
}

import noop from 'lodash/noop';
import {useEffect, useState} from 'react';

/** Returns null until it is read, and for a page whose text is unreadable. */
export function useTextLayer(session, pageIndex) {
  const [textLayer, setTextLayer] = useState(null);
  useEffect(() => {
    session.getTextLayer(pageIndex).then(setTextLayer, noop);
  }, [session, pageIndex]);
  return textLayer;
}

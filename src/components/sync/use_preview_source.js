import {useEffect, useState} from 'react';

const NO_SOURCE = {session: null, pageSizes: []};

/**
 * Opens `document` for PagePreview. Returns null while it opens, and no session
 * when it cannot be rendered, as a password-protected PDF cannot.
 *
 * @returns {?{session: ?object, pageSizes: object[]}}
 */
export function usePreviewSource(document) {
  const [source, setSource] = useState(null);

  useEffect(() => {
    if (document.isPasswordProtected) {
      return;
    }
    const session = document.createSession();
    session.getPageSizes().then(
      pageSizes => setSource({session, pageSizes}),
      () => setSource(NO_SOURCE),
    );
    return () => {
      session.close();
    };
  }, [document]);

  return document.isPasswordProtected ? NO_SOURCE : source;
}

import noop from 'lodash/noop';
import {useEffect, useState} from 'react';
import {Image} from 'react-native';
import {throwIfAborted} from '../../utils/errors';
import {useEnvironment} from '../context/stores';

async function loadCoverImage(coverStorage, document, signal) {
  const {originalPath: path, contentHash} = document;
  const uri = await coverStorage.getCoverUri({path, contentHash}, {signal});
  const aspectRatio = await new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve(width / height), reject),
  );
  throwIfAborted(signal);
  return {contentHash, uri, aspectRatio};
}

/** Returns {uri, aspectRatio} of the first page, or null while there is none. */
export function useCoverImage(document) {
  const {coverStorage} = useEnvironment();
  const [image, setImage] = useState(null);
  // A recycled cell still holds the image of its previous document.
  const isLoaded = image?.contentHash === document.contentHash;
  const shouldLoad = !isLoaded && !document.isPasswordProtected;

  useEffect(() => {
    if (!shouldLoad) {
      return undefined;
    }
    const controller = new AbortController();
    // After a failure the placeholder stays. The Reader reports the cause.
    loadCoverImage(coverStorage, document, controller.signal).then(
      setImage,
      noop,
    );
    return () => controller.abort();
  }, [coverStorage, document, shouldLoad]);

  return isLoaded ? image : null;
}

import {useEffect, useRef, useState} from 'react';

const NO_SCROLL_ANCHOR = {disabled: true};

function scrollIntoView(list, index) {
  const {startIndex, endIndex} = list.computeVisibleIndices();
  if (index === 0) {
    list.scrollToOffset({offset: 0, animated: false});
  } else if (index <= startIndex || index >= endIndex) {
    // The rows at both ends may be only partly visible.
    list.scrollToIndex({index, viewPosition: 0.5, animated: false});
  }
}

/**
 * Returns the props that make a FlashList bring the row at `index` into view
 * whenever that index changes. A negative index leaves the list where it is.
 */
export function useVisibleIndex(index) {
  const ref = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded && index >= 0) {
      scrollIntoView(ref.current, index);
    }
  }, [isLoaded, index]);

  return {
    ref,
    onLoad: () => setIsLoaded(true),
    maintainVisibleContentPosition: NO_SCROLL_ANCHOR,
  };
}

import {useEffect, useRef, useState} from 'react';

/**
 * The rows at both ends may be cut off. Once the list is on screen they move
 * only as far as needed, so that a tapped row stays under the finger.
 */
function scrollIntoView(list, index, isInitial) {
  const {startIndex, endIndex} = list.computeVisibleIndices();
  const scrollTo = viewPosition =>
    list.scrollToIndex({index, viewPosition, animated: false});
  if (index === 0) {
    list.scrollToOffset({offset: 0, animated: false});
  } else if (index === startIndex && !isInitial) {
    scrollTo(0);
  } else if (index === endIndex && !isInitial) {
    scrollTo(1);
  } else if (index <= startIndex || index >= endIndex) {
    scrollTo(0.5);
  }
}

/**
 * Returns the props that make a List bring the row at `index` into view
 * whenever that index changes. A negative index leaves the list where it is.
 */
export function useVisibleIndex(index) {
  const ref = useRef(null);
  const isInitialRef = useRef(true);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded && index >= 0) {
      scrollIntoView(ref.current, index, isInitialRef.current);
      isInitialRef.current = false;
    }
  }, [isLoaded, index]);

  return {
    ref,
    onLoad: () => setIsLoaded(true),
  };
}

import {FlashList} from '@shopify/flash-list';

// FlashList would otherwise follow a row that a new order or query moves away.
const NO_SCROLL_ANCHOR = {disabled: true};

/** A FlashList that keeps its scroll offset when its data changes. */
export default function List(props) {
  return (
    <FlashList maintainVisibleContentPosition={NO_SCROLL_ANCHOR} {...props} />
  );
}

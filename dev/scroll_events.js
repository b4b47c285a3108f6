/**
 * A native ScrollView reports a `scrollTo` in the same frame, and the Reader's
 * camera relies on that. A browser reports it one frame later, which would show
 * other pages for a frame at the end of each zoom.
 */
export function reportReaderScrollsSynchronously() {
  const {scroll} = Element.prototype;
  Element.prototype.scroll = function (...args) {
    scroll.apply(this, args);
    if (this.closest('[data-testid="viewport"]')) {
      this.dispatchEvent(new Event('scroll'));
    }
  };
}

import {compareShallow, computed} from 'mobx';
import {useMemo} from 'react';

/**
 * Derives a flat object from observables that change on every scroll event.
 * The calling observer renders again only when a field of the result changes.
 * `derive` must be memoized.
 */
export function useComputed(derive) {
  return useMemo(
    () => computed(derive, {equals: compareShallow}),
    [derive],
  ).get();
}

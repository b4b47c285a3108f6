import {
  BREAKPOINT,
  SEARCH_PANEL_WIDTH,
  SIDEBAR_WIDTH,
} from '../../theme/tokens';

/** The search panel docks only where it leaves the pages this much width. */
const MIN_PAGE_AREA_WIDTH = 500;

/** A docked panel takes width from the pages. Any other covers them. */
export function getPanelDocking({windowWidth, isSidebarOpen}) {
  const pageAreaWidth =
    windowWidth - SEARCH_PANEL_WIDTH - (isSidebarOpen ? SIDEBAR_WIDTH : 0);
  return {
    isSidebarDocked: windowWidth >= BREAKPOINT.wide,
    isSearchDocked: pageAreaWidth >= MIN_PAGE_AREA_WIDTH,
  };
}

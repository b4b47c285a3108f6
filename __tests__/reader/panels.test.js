import {getPanelDocking} from '../../src/utils/layout/panels';

test.each([
  [767, false],
  [768, true],
])('in a window %d wide, sidebar docking is %s', (windowWidth, expected) => {
  const docking = getPanelDocking({windowWidth, isSidebarOpen: true});

  expect(docking.isSidebarDocked).toBe(expected);
});

test.each([
  {windowWidth: 839, isSidebarOpen: false, expected: false},
  {windowWidth: 840, isSidebarOpen: false, expected: true},
  {windowWidth: 1015, isSidebarOpen: true, expected: false},
  {windowWidth: 1016, isSidebarOpen: true, expected: true},
])('search docks only if the pages keep 500 pt: %j', ({expected, ...input}) => {
  expect(getPanelDocking(input).isSearchDocked).toBe(expected);
});

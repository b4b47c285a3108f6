/**
 * @typedef {object} ContentsNode A TocEntry with its position in the tree.
 * @property {number} index Its index in the list of entries.
 * @property {?ContentsNode} parent
 * @property {number} depth 0 at the top. Unlike `level`, it never skips a step.
 * @property {boolean} hasChildren
 */

/** An entry's parent is the nearest earlier entry of a lower level. */
export function createContentsNodes(entries) {
  let previousNode = null;
  return entries.map((entry, index) => {
    let parent = previousNode;
    while (parent && parent.level >= entry.level) {
      parent = parent.parent;
    }
    previousNode = {
      ...entry,
      index,
      parent,
      depth: parent ? parent.depth + 1 : 0,
      hasChildren: entries[index + 1]?.level > entry.level,
    };
    return previousNode;
  });
}

/** Returns the ancestors of a node, from the top level down. */
export function getAncestors({parent}) {
  return parent ? [...getAncestors(parent), parent] : [];
}

/**
 * Returns the first node that starts on the page, or else the last one on the
 * nearest page before it, or else null. An outline need not be in page order.
 */
export function findNodeForPage(nodes, pageIndex) {
  let nearestNode = null;
  for (const node of nodes) {
    if (node.pageIndex === pageIndex) {
      return node;
    }
    const nearestPageIndex = nearestNode?.pageIndex ?? 0;
    if (node.pageIndex < pageIndex && node.pageIndex >= nearestPageIndex) {
      nearestNode = node;
    }
  }
  return nearestNode;
}

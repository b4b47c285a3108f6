import {flow, getRoot, types} from 'mobx-state-tree';
import {getErrorCode} from '../../utils/errors';
import {
  createContentsNodes,
  findNodeForPage,
  getAncestors,
} from '../../utils/outline/contents_tree';

/** A longer outline starts with only its top two levels expanded. */
const MAX_EXPANDED_ENTRY_COUNT = 40;

function getInitiallyCollapsedNodes(nodes) {
  return nodes.length > MAX_EXPANDED_ENTRY_COUNT
    ? nodes.filter(({depth, hasChildren}) => hasChildren && depth >= 1)
    : [];
}

/** The Reader's table of contents. It loads when its sheet first opens. */
export default types
  .model('Contents', {})
  .volatile(() => ({
    isOpen: false,
    /** @type {?ContentsNode[]} Null until it has loaded. */
    nodes: null,
    errorCode: null,
    collapsedNodes: new Set(),
    selectedNode: null,
  }))
  .views(self => ({
    isCollapsed(node) {
      return self.collapsedNodes.has(node);
    },

    get visibleNodes() {
      return self.nodes.filter(
        node => !getAncestors(node).some(self.isCollapsed),
      );
    },

    /** Of several entries on the current page, the one that was tapped wins. */
    get currentNode() {
      const {currentPageIndex} = getRoot(self);
      return self.selectedNode?.pageIndex === currentPageIndex
        ? self.selectedNode
        : findNodeForPage(self.nodes, currentPageIndex);
    },

    /** The current entry, or the collapsed entry that hides it. */
    get markedNode() {
      const node = self.currentNode;
      return node && (getAncestors(node).find(self.isCollapsed) ?? node);
    },
  }))
  .actions(self => {
    function setEntries(entries) {
      self.nodes = createContentsNodes(entries);
      self.collapsedNodes = new Set(getInitiallyCollapsedNodes(self.nodes));
    }

    function expandNodes(nodes) {
      const collapsedNodes = new Set(self.collapsedNodes);
      nodes.forEach(node => collapsedNodes.delete(node));
      self.collapsedNodes = collapsedNodes;
    }

    return {
      /** After a failure, another call tries again. */
      open: flow(function* () {
        self.isOpen = true;
        self.errorCode = null;
        try {
          if (!self.nodes) {
            setEntries(yield getRoot(self).session.getContents());
          }
          expandNodes(self.currentNode ? getAncestors(self.currentNode) : []);
        } catch (error) {
          self.errorCode = getErrorCode(error);
        }
      }),

      close() {
        self.isOpen = false;
      },

      toggleNode(node) {
        if (self.isCollapsed(node)) {
          expandNodes([node]);
        } else {
          self.collapsedNodes = new Set(self.collapsedNodes).add(node);
        }
      },

      selectNode(node) {
        self.selectedNode = node;
        getRoot(self).goToPage(node.pageIndex);
      },
    };
  });

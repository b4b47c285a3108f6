import clamp from 'lodash/clamp';
import throttle from 'lodash/throttle';
import {reaction} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';
import {ErrorCode, getErrorCode} from '../utils/errors';
import {ReaderStatus} from './enums/reader_status';
import Contents from './models/Contents';
import FontNote from './models/FontNote';
import Ink from './models/Ink';
import Links from './models/Links';
import Search from './models/Search';
import Selection from './models/Selection';
import Viewport from './models/Viewport';

/** The stored `lastPageIndex` lags the viewport by at most this. */
const PAGE_SAVE_INTERVAL_MS = 300;

/** `lastJump` is cleared at this distance from its target page. */
const JUMP_EXPIRY_PAGE_COUNT = 4;

/** One open document. It is the root of its own tree. */
export default types
  .model('Reader', {
    documentId: types.string,
    viewport: types.optional(Viewport, {}),
    ink: types.optional(Ink, {}),
    search: types.optional(Search, {}),
    selection: types.optional(Selection, {}),
    links: types.optional(Links, {}),
    contents: types.optional(Contents, {}),
    fontNote: types.optional(FontNote, {}),
  })
  .volatile(self => ({
    document: getEnv(self).root.library.getDocument(self.documentId),
    status: ReaderStatus.OPENING,
    errorCode: null,
    session: null,
    password: undefined,
    annotationSet: null,
    pageSizes: [],
    isSidebarOpen: false,
    /** @type {?{origin: object, pageIndex: number}} `origin` is a position. */
    lastJump: null,
  }))
  .views(self => ({
    get isReady() {
      return self.status === ReaderStatus.READY;
    },
    get isPasswordIncorrect() {
      return self.errorCode === ErrorCode.PASSWORD_REQUIRED && !!self.password;
    },
    get pageCount() {
      return self.pageSizes.length;
    },
    get currentPageIndex() {
      return self.viewport.currentPageIndex;
    },
    get isCurrentPageBookmarked() {
      return self.annotationSet?.isBookmarked(self.currentPageIndex) ?? false;
    },
  }))
  .actions(self => {
    /** Links, strokes and cached results can name a page that does not exist. */
    function jumpToPage(pageIndex, moveViewport) {
      const origin = self.viewport.position;
      moveViewport(clamp(pageIndex, 0, self.pageCount - 1));
      self.recordJump(origin);
    }

    return {
      goToPage(pageIndex) {
        jumpToPage(pageIndex, self.viewport.showPage);
      },

      /** Scrolls only if `rect`, which is normalized to the page, is hidden. */
      revealRect(pageIndex, rect) {
        jumpToPage(pageIndex, index => self.viewport.showRect(index, rect));
      },

      /** Offers a return to the position `origin`, if it is on another page. */
      recordJump(origin) {
        const pageIndex = self.currentPageIndex;
        if (pageIndex !== origin.pageIndex) {
          self.lastJump = {origin, pageIndex};
        }
      },

      returnFromJump() {
        self.viewport.showPosition(self.lastJump.origin);
        self.lastJump = null;
      },

      expireJump() {
        const {lastJump, currentPageIndex} = self;
        const distance = lastJump ? currentPageIndex - lastJump.pageIndex : 0;
        if (Math.abs(distance) >= JUMP_EXPIRY_PAGE_COUNT) {
          self.lastJump = null;
        }
      },

      /** A tap that ends a selection does nothing else. */
      handleTap(x, y) {
        const pagePoint = self.viewport.locatePoint(x, y);
        if (self.selection.isActive) {
          self.selection.clear();
        } else if (pagePoint) {
          self.links.followLinkAt(pagePoint);
        }
      },

      handleLongPress(x, y) {
        const pagePoint = self.viewport.locatePoint(x, y);
        if (pagePoint) {
          self.selection.selectWordAt(pagePoint);
        }
      },

      /**
       * A resting palm selects a word before the stylus lands, and would press
       * the return button between two strokes.
       */
      handleStylusContact() {
        self.selection.clear();
        self.lastJump = null;
      },

      toggleSidebar() {
        self.isSidebarOpen = !self.isSidebarOpen;
      },
    };
  })
  .actions(self => {
    const {root} = getEnv(self);
    let target = {};
    let isLoading = false;
    let isStopped = false;
    let disposers = [];

    const saveLastPage = throttle(
      lastPageIndex => self.document.update({lastPageIndex}),
      PAGE_SAVE_INTERVAL_MS,
    );

    function showDocument() {
      disposers = [
        reaction(() => self.currentPageIndex, saveLastPage),
        reaction(() => self.currentPageIndex, self.expireJump),
        reaction(() => root.isAppActive, saveLastPage.flush),
        reaction(() => self.ink.isStylusDown, self.handleStylusContact),
      ];
      const pageIndex = target.pageIndex ?? self.document.lastPageIndex;
      self.viewport.showPage(clamp(pageIndex, 0, self.pageCount - 1));
      self.status = ReaderStatus.READY;
      self.ink.start();
      self.search.start();
      self.fontNote.start();
      if (target.query) {
        self.search.open(target);
      }
      return self.document.update({
        lastOpenedAt: new Date().toISOString(),
        lastPageIndex: self.currentPageIndex,
      });
    }

    function showFailure(error) {
      self.errorCode = getErrorCode(error);
      const isLocked = self.errorCode === ErrorCode.PASSWORD_REQUIRED;
      self.status = isLocked ? ReaderStatus.LOCKED : ReaderStatus.FAILED;
      return self.session.close();
    }

    const loadDocument = flow(function* () {
      isLoading = true;
      self.errorCode = null;
      self.session = self.document.createSession({password: self.password});
      const [sizes, annotations] = yield Promise.allSettled([
        self.session.getPageSizes(),
        self.annotationSet ?? root.annotations.open(self.documentId),
      ]);
      isLoading = false;
      if (isStopped) {
        return;
      }
      self.annotationSet = annotations.value ?? null;
      const error = sizes.reason ?? annotations.reason;
      if (error) {
        yield showFailure(error);
      } else {
        self.pageSizes = sizes.value;
        yield showDocument();
      }
    });

    return {
      /** Takes an optional `password`, `pageIndex`, `query` and `matchOffset`. */
      start: flow(function* ({password, ...initialTarget}) {
        target = initialTarget;
        self.password = password;
        if (self.document.isPasswordProtected && !password) {
          self.status = ReaderStatus.LOCKED;
        } else {
          yield loadDocument();
        }
      }),

      submitPassword: flow(function* (password) {
        if (!isLoading) {
          self.password = password;
          yield loadDocument();
        }
      }),

      retryOpen() {
        self.status = ReaderStatus.OPENING;
        return loadDocument();
      },

      stop: flow(function* () {
        isStopped = true;
        self.password = undefined;
        disposers.forEach(dispose => dispose());
        self.viewport.endScroll();
        if (self.isReady) {
          self.ink.stop();
          self.search.stop();
          self.fontNote.stop();
        }
        if (self.session) {
          yield Promise.allSettled([
            saveLastPage.flush(),
            root.annotations.close(self.documentId),
            self.session.close(),
          ]);
        }
      }),
    };
  });

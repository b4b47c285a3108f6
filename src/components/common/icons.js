import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleX from 'lucide-react-native/icons/circle-x';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Coffee from 'lucide-react-native/icons/coffee';
import Copy from 'lucide-react-native/icons/copy';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Files from 'lucide-react-native/icons/files';
import Folder from 'lucide-react-native/icons/folder';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ListTree from 'lucide-react-native/icons/list-tree';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Package from 'lucide-react-native/icons/package';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import PenLine from 'lucide-react-native/icons/pen-line';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import ScanText from 'lucide-react-native/icons/scan-text';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

/** `sfSymbol` replaces the Lucide icon in native iOS menus. */
export const ICONS = {
  add: {Component: Plus, sfSymbol: 'plus'},
  alert: {Component: TriangleAlert, sfSymbol: 'exclamationmark.triangle'},
  annotate: {Component: PenLine, sfSymbol: 'pencil.tip'},
  back: {Component: ChevronLeft},
  bookmark: {Component: Bookmark, sfSymbol: 'bookmark'},
  bookmarkRemove: {Component: BookmarkX, sfSymbol: 'bookmark.slash'},
  check: {Component: Check},
  chevronDown: {Component: ChevronDown},
  chevronRight: {Component: ChevronRight},
  chevronUp: {Component: ChevronUp},
  clear: {Component: CircleX},
  close: {Component: X},
  cloud: {Component: Cloud},
  cloudAlert: {Component: CloudAlert},
  cloudCheck: {Component: CloudCheck},
  cloudDownload: {Component: CloudDownload},
  cloudOff: {Component: CloudOff},
  cloudUpload: {Component: CloudUpload},
  contents: {Component: ListTree, sfSymbol: 'list.bullet.indent'},
  copy: {Component: Copy, sfSymbol: 'doc.on.doc'},
  delete: {Component: Trash2, sfSymbol: 'trash'},
  directory: {Component: Folder, sfSymbol: 'folder'},
  document: {Component: FileText, sfSymbol: 'doc.text'},
  documentError: {Component: FileX},
  documents: {Component: Files},
  eraser: {Component: Eraser},
  error: {Component: CircleAlert},
  exportPdf: {Component: FileOutput, sfSymbol: 'doc.richtext'},
  filter: {Component: ListFilter},
  finger: {Component: Pointer},
  font: {Component: Type, sfSymbol: 'textformat'},
  grid: {Component: LayoutGrid, sfSymbol: 'square.grid.2x2'},
  highlighter: {Component: Highlighter},
  info: {Component: Info},
  license: {Component: Scale},
  list: {Component: List, sfSymbol: 'list.bullet'},
  lock: {Component: Lock},
  more: {Component: Ellipsis},
  package: {Component: Package, sfSymbol: 'shippingbox'},
  pen: {Component: PenTool},
  pencil: {Component: Pencil},
  redo: {Component: Redo2},
  refresh: {Component: RefreshCw},
  rename: {Component: PencilLine, sfSymbol: 'pencil'},
  return: {Component: CornerUpLeft},
  scan: {Component: ScanText},
  scrollHandle: {Component: ChevronsUpDown},
  search: {Component: Search, sfSymbol: 'magnifyingglass'},
  searchEmpty: {Component: SearchX},
  settings: {Component: Settings},
  share: {Component: Share, sfSymbol: 'square.and.arrow.up'},
  sidebar: {Component: PanelLeft, sfSymbol: 'sidebar.left'},
  sliders: {Component: SlidersHorizontal},
  sort: {Component: ArrowDownUp},
  theme: {Component: SunMoon, sfSymbol: 'circle.lefthalf.filled'},
  themeDark: {Component: Moon, sfSymbol: 'moon'},
  themeLight: {Component: Sun, sfSymbol: 'sun.max'},
  themeSepia: {Component: Coffee, sfSymbol: 'cup.and.saucer'},
  twoPages: {Component: BookOpen, sfSymbol: 'book'},
  undo: {Component: Undo2},
};

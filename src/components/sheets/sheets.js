import {registerSheet} from 'react-native-actions-sheet';
import {SheetId} from '../../stores/enums/sheets';
import ContentsSheet from './contents';
import ExportSheet from './export';
import FontListSheet from './font_list';
import ToolSheet from './tool';

registerSheet(SheetId.CONTENTS, ContentsSheet);
registerSheet(SheetId.EXPORT, ExportSheet);
registerSheet(SheetId.FONT_LIST, FontListSheet);
registerSheet(SheetId.TOOL, ToolSheet);

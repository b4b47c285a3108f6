export const SheetId = Object.freeze({
  CONTENTS: 'contents',
  EXPORT: 'export',
  FONT_LIST: 'fontList',
  TOOL: 'tool',
});

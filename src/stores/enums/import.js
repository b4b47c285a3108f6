export const ImportPromptType = Object.freeze({
  DUPLICATE: 'duplicate',
  PASSWORD: 'password',
});

export const DuplicateChoice = Object.freeze({
  IMPORT_COPY: 'importCopy',
  OPEN_EXISTING: 'openExisting',
});

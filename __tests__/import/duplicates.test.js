import {
  createDocumentFile,
  createPackageFile,
  getTitles,
  importFile,
  listStorage,
  waitForPrompt,
} from '../support/library';
import {drawStroke} from '../support/strokes';
import {launchTablet} from '../support/tablet';

let tablet;
let sourceFile;
let documentId;

beforeEach(async () => {
  tablet = await launchTablet();
  sourceFile = createDocumentFile(tablet, 'Plan.hwp');
  ({documentId} = await importFile(tablet, sourceFile));
});

function startImport(file) {
  tablet.root.importer.importFiles([file]);
  return waitForPrompt(tablet.root.importer);
}

test('a known hash prompts, whatever the file is named', async () => {
  const prompt = await startImport({...sourceFile, name: 'Other.hwp'});

  expect(prompt).toEqual({
    type: 'duplicate',
    title: 'Plan',
    hasDifferentAnnotations: false,
  });
});

test.each([
  ['damaged', (fileSystem, path) => fileSystem.writeText(path, 'damaged')],
  ['missing', (fileSystem, path) => fileSystem.remove(path)],
])('"Open existing" restores a %s original', async (_, breakOriginal) => {
  const {fileSystem} = tablet.services;
  const {originalPath, contentHash} =
    tablet.root.library.getDocument(documentId);
  await breakOriginal(fileSystem, originalPath);

  await importFile(tablet, sourceFile, ['openExisting']);

  expect(await fileSystem.hashFile(originalPath)).toBe(contentHash);
});

test('"Import copy" adds documents with numbered titles', async () => {
  await importFile(tablet, sourceFile, ['importCopy']);
  await importFile(tablet, sourceFile, ['importCopy']);

  expect(getTitles(tablet).sort()).toEqual(['Plan', 'Plan (2)', 'Plan (3)']);
});

test('a dismissed prompt leaves storage as it was', async () => {
  const {importer} = tablet.root;
  const storageBefore = await listStorage(tablet);
  const results = importer.importFiles([sourceFile]);
  await waitForPrompt(importer);

  importer.dismissPrompt();
  await results;

  expect(await listStorage(tablet)).toEqual(storageBefore);
});

test('a dismissed prompt skips only its own file', async () => {
  const {importer} = tablet.root;
  const results = importer.importFiles([
    sourceFile,
    createDocumentFile(tablet, 'Next.hwp'),
  ]);
  await waitForPrompt(importer);

  importer.dismissPrompt();
  await results;

  expect(getTitles(tablet).sort()).toEqual(['Next', 'Plan']);
});

test('a package is matched with the copy that has its annotations', async () => {
  await drawStroke(tablet, documentId);
  const packageFile = await createPackageFile(tablet, documentId);
  await importFile(tablet, sourceFile, ['importCopy']);

  const prompt = await startImport(packageFile);

  expect(prompt).toMatchObject({title: 'Plan', hasDifferentAnnotations: false});
});

test('"Open existing" imports the file when the document was removed meanwhile', async () => {
  const {importer, library} = tablet.root;
  const results = importer.importFiles([sourceFile]);
  await waitForPrompt(importer);
  await library.removeDocument(documentId);

  importer.answerPrompt('openExisting');
  await results;

  expect(library.documents.size).toBe(1);
});

import {screen} from '@testing-library/react-native';
import ImportDialogs from '../../src/components/import/import_dialogs';
import {pressControl, renderWithStores} from '../support/components';
import {
  createDocumentFile,
  createPackageFile,
  createTextFile,
  getTitles,
  importFile,
} from '../support/library';
import {drawStroke} from '../support/strokes';
import {launchTablet} from '../support/tablet';

function renderImport(tablet, sourceFiles) {
  tablet.root.importer.importFiles(sourceFiles);
  return renderWithStores(tablet, <ImportDialogs />);
}

async function renderDuplicatePrompt() {
  const tablet = await launchTablet();
  const sourceFile = createDocumentFile(tablet, 'Plan.hwp');
  await importFile(tablet, sourceFile);
  await renderImport(tablet, [sourceFile]);
  return tablet;
}

test('"Open existing" opens the document and adds none', async () => {
  const tablet = await renderDuplicatePrompt();

  await pressControl('button', 'Open existing');

  expect(tablet.root.reader.document.title).toBe('Plan');
  expect(getTitles(tablet)).toEqual(['Plan']);
});

test('"Import copy" adds a second document', async () => {
  const tablet = await renderDuplicatePrompt();

  await pressControl('button', 'Import copy');

  expect(getTitles(tablet)).toHaveLength(2);
});

test('the prompt says when a package brings different annotations', async () => {
  const tablet = await launchTablet();
  const {id} = await tablet.importDocument();
  await drawStroke(tablet, id);
  const packageFile = await createPackageFile(tablet, id);
  await drawStroke(tablet, id);

  await renderImport(tablet, [packageFile]);

  expect(screen.getByText(/with different annotations/)).toBeOnTheScreen();
});

test('a batch names its failed files', async () => {
  const tablet = await launchTablet();

  await renderImport(tablet, [
    createTextFile(tablet, 'Notes.hwp'),
    createDocumentFile(tablet, 'Plan.hwp'),
    createTextFile(tablet, 'Memo.hwp'),
  ]);

  expect(screen.getByText('2 files were not imported')).toBeOnTheScreen();
  expect(screen.getByText('Notes.hwp')).toBeOnTheScreen();
  expect(screen.getByText('Memo.hwp')).toBeOnTheScreen();
});

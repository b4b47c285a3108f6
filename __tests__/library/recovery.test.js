import {suspendNextCall} from '../support/calls';
import {createDocumentFile, getTitles, listStorage} from '../support/library';
import {drawStroke} from '../support/strokes';
import {launchTablet} from '../support/tablet';

function startImport(tablet) {
  tablet.root.importer.importFiles([createDocumentFile(tablet, 'Plan.hwp')], {
    shouldOpen: true,
  });
}

test('an import that is killed while it is staged leaves nothing in the library', async () => {
  const tablet = await launchTablet();
  const {fileSystem, paths} = tablet.environment;
  const suspension = suspendNextCall(
    tablet.environment.annotationStorage,
    'writeVersion',
  );
  startImport(tablet);
  await suspension;

  await tablet.restart();

  expect(await fileSystem.listFilePaths(paths.libraryDirectory)).toEqual([]);
});

test('an import that is killed before its record is completed at launch', async () => {
  const tablet = await launchTablet();
  const suspension = suspendNextCall(
    tablet.environment.documentStorage,
    'writeRecord',
  );
  startImport(tablet);
  await suspension;

  const {root} = await tablet.restart();
  await root.openReader(root.library.visibleDocuments[0].id);

  expect(root.reader.status).toBe('ready');
});

test('a delete that is killed before the directory moves keeps the document', async () => {
  const tablet = await launchTablet();
  const {id} = await tablet.importDocument();
  const suspension = suspendNextCall(tablet.services.fileSystem, 'moveFile');
  tablet.root.library.removeDocument(id);
  await suspension;

  expect(getTitles(await tablet.restart())).toEqual(['Report']);
});

test('a delete that is killed after the directory moves is completed at launch', async () => {
  const tablet = await launchTablet();
  const {id} = await tablet.importDocument();
  const suspension = suspendNextCall(tablet.services.fileSystem, 'remove');
  tablet.root.library.removeDocument(id);
  await suspension;

  const storage = await listStorage(await tablet.restart());

  expect(storage.filter(name => name.includes(id))).toEqual([]);
});

test.each(['{"id":', 'null', '[]', '{"title": 7}'])(
  'the damaged record %s is restored with its current title and strokes',
  async json => {
    const tablet = await launchTablet();
    const {id} = await tablet.importDocument();
    const stroke = await drawStroke(tablet, id);
    await tablet.root.library.renameDocument(id, 'Reviewed');
    await tablet.services.keyValueStore.setItem(`document/${id}`, json);

    const {root} = await tablet.restart();

    const {annotationSet} = await root.annotations.readVersion(id);
    expect(root.library.getDocument(id).title).toBe('Reviewed');
    expect(annotationSet.strokes).toEqual([stroke]);
  },
);

test('the Library is rebuilt after the key-value store is lost', async () => {
  const tablet = await launchTablet();
  const {keyValueStore} = tablet.services;
  await tablet.importDocument({name: 'A.hwp'});
  await tablet.importDocument({name: 'B.pdf'});
  await Promise.all(
    (await keyValueStore.getAllKeys()).map(keyValueStore.removeItem),
  );

  expect(getTitles(await tablet.restart()).sort()).toEqual(['A', 'B']);
});

describe('a record that cannot be restored', () => {
  async function damageDocument(tablet) {
    const {fileSystem, keyValueStore, paths} = tablet.environment;
    const {id} = await tablet.importDocument({name: 'Damaged.hwp'});
    const directory = paths.getDocumentDirectory(id);
    await drawStroke(tablet, id);
    await keyValueStore.setItem(`document/${id}`, '{');
    await fileSystem.remove(`${directory}/record.json`);
    return directory;
  }

  test('does not hide the other documents', async () => {
    const tablet = await launchTablet();
    await damageDocument(tablet);
    await tablet.importDocument({name: 'Intact.hwp'});

    expect(getTitles(await tablet.restart())).toEqual(['Intact']);
  });

  test('keeps its original and annotations on disk', async () => {
    const tablet = await launchTablet();
    const {fileSystem} = tablet.services;
    const directory = await damageDocument(tablet);
    const pathsBefore = await fileSystem.listFilePaths(directory);

    await tablet.restart();

    expect(await fileSystem.listFilePaths(directory)).toEqual(pathsBefore);
  });
});

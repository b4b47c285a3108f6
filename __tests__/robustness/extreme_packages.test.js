import {zipSync} from 'fflate';
import {exportToFiles} from '../support/library';
import {createPackageEntries, importPackage} from '../support/packages';
import {drawStroke} from '../support/strokes';
import {launchTablet} from '../support/tablet';

async function importChangedPackage(changes) {
  const tablet = await launchTablet();
  const packageBytes = zipSync(createPackageEntries(changes));
  const {documentId} = await importPackage(tablet, packageBytes);
  return {tablet, documentId};
}

test('a package with the highest revision can be exported after an edit', async () => {
  const {tablet, documentId} = await importChangedPackage({
    annotations: {revision: Number.MAX_SAFE_INTEGER},
  });
  await drawStroke(tablet, documentId);

  await exportToFiles(tablet, 'exportPackage', documentId);

  expect(tablet.root.exporter.failure).toBeNull();
});

test('a file name of a million characters does not fill the key-value store', async () => {
  const {tablet, documentId} = await importChangedPackage({
    manifest: {originalFileName: 'a'.repeat(1000000)},
  });

  const {originalFileName} = tablet.root.library.getDocument(documentId);

  expect(originalFileName.length).toBe(255);
});

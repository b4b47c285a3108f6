import sum from 'lodash/sum';
import {createPackageFile, exportToFiles, importFile} from '../support/library';
import {hashBytes} from '../support/services';
import {launchTablet} from '../support/tablet';

const MEGABYTE = 1024 * 1024;
const PDF_TRAILER = '\nstartxref\n0\n%%EOF\n';

function createLargePdfBytes() {
  const bytes = new Uint8Array(200 * MEGABYTE);
  bytes.set(Buffer.from('%PDF-1.7'));
  bytes.set(Buffer.from(PDF_TRAILER), bytes.length - PDF_TRAILER.length);
  return bytes;
}

describe('a 200 MB file that is imported, packaged, imported again and exported', () => {
  let importedHash;
  let exportedHash;
  let readBytes;
  let readText;

  beforeAll(async () => {
    const tablet = await launchTablet();
    const {fileSystem, pdfRasterizer} = tablet.services;
    const pageSizes = [{width: 595, height: 842}];
    jest.spyOn(pdfRasterizer, 'open').mockResolvedValue({handle: 1, pageSizes});
    // The only methods of the service that bring a file's content to JavaScript.
    readBytes = jest.spyOn(fileSystem, 'readBytes');
    readText = jest.spyOn(fileSystem, 'readText');
    const bytes = createLargePdfBytes();

    const first = await importFile(
      tablet,
      tablet.createSourceFile('Scan.pdf', bytes),
    );
    const packageFile = await createPackageFile(tablet, first.documentId);
    await tablet.root.library.deleteDocument(first.documentId);
    const second = await importFile(tablet, packageFile);
    const file = await exportToFiles(
      tablet,
      'exportOriginal',
      second.documentId,
    );

    importedHash = hashBytes(bytes);
    exportedHash = hashBytes(file.bytes);
  });

  test('keeps its hash', () => {
    expect(exportedHash).toBe(importedHash);
  });

  test('is never read whole by the app', async () => {
    const reads = [...readBytes.mock.results, ...readText.mock.results];
    const contents = await Promise.all(reads.map(({value}) => value));

    expect(sum(contents.map(({length}) => length))).toBeLessThan(MEGABYTE);
  });
});

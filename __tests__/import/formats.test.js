import {strToU8, zipSync} from 'fflate';
import {createFakeDocumentBytes} from '../../dev/engine.fake';
import {stageSourceFile} from '../../src/api/stage_source_file';
import {detectFileType} from '../../src/utils/files/file_signature';
import {flushPromises, suspendNextCall} from '../support/calls';
import {createDocumentFile, getTitles, importFile} from '../support/library';
import {hashBytes} from '../support/services';
import {launchTablet} from '../support/tablet';

test('an imported file gets a complete record', async () => {
  const tablet = await launchTablet();
  const bytes = createFakeDocumentBytes({pages: ['one', 'two']});

  const {documentId} = await importFile(
    tablet,
    tablet.createSourceFile('Plan.hwp', bytes),
  );

  expect({...tablet.root.library.getDocument(documentId)}).toEqual({
    id: documentId,
    title: 'Plan',
    format: 'hwp',
    originalFileName: 'Plan.hwp',
    fileUri: `documents/${documentId}/original.hwp`,
    fileSizeBytes: bytes.length,
    contentHash: hashBytes(bytes),
    pageCount: 2,
    importedAt: expect.any(String),
    updatedAt: expect.any(String),
    lastOpenedAt: null,
    lastPageIndex: 0,
    storage: 'local',
    syncState: 'localOnly',
    isPasswordProtected: false,
    isFontNoteDismissed: false,
  });
});

test('an import stores the cover', async () => {
  const {environment, importDocument} = await launchTablet();

  const document = await importDocument();

  expect(await environment.coverStorage.findCoverUri(document)).toMatch(
    /^file:/,
  );
});

test('a received file opens before its cover is stored', async () => {
  const tablet = await launchTablet();
  const {root, environment} = tablet;
  const suspension = suspendNextCall(environment.coverStorage, 'saveCover');

  root.importer.receiveFiles([createDocumentFile(tablet, 'Report.hwp')]);
  await suspension;
  await flushPromises();

  expect(root.reader.isReady).toBe(true);
});

test('an import leaves nothing staged or open', async () => {
  const tablet = await launchTablet();
  const {fileSystem, paths, engine} = tablet.environment;

  await tablet.importDocument();

  expect(await fileSystem.listDirectory(paths.stagingDirectory)).toEqual([]);
  expect(engine.getOpenDocumentCount()).toBe(0);
});

test.each([
  ['REPORT.HWP', 'hwp'],
  ['Report.hwp', 'pdf'],
  ['Report.pdf', 'hwp'],
  ['Report.hopa', 'pdf'],
  ['Report', 'pdf'],
])('the content makes %s a %s document', async (name, format) => {
  const tablet = await launchTablet();

  const document = await tablet.importDocument({name, format});

  expect(document.format).toBe(format);
});

test('a zip archive without a package manifest is staged as HWPX', async () => {
  const {environment, createSourceFile} = await launchTablet();
  const bytes = zipSync({mimetype: strToU8('application/hwp+zip')});
  const directory = `${environment.paths.stagingDirectory}/test`;

  const file = await stageSourceFile(environment, {
    sourceFile: createSourceFile('Form.hwp', bytes),
    directory,
  });

  expect(file).toMatchObject({
    format: 'hwpx',
    originalPath: `${directory}/original.hwpx`,
  });
});

test.each([
  ['a PDF after leading bytes', '\xEF\xBB\xBF\r\n%PDF-1.4', 'pdf'],
  ['a zip archive that stores a PDF', 'PK\x03\x04 %PDF-1.4', 'zip'],
  ['a compound file that embeds a PDF', '\xD0\xCF\x11\xE0 %PDF-1.4', 'hwp'],
  ['HWP 3', 'HWP Document File V3.00', 'hwp'],
  ['an empty file', '', 'hwp'],
])('the signature classifies %s', (_, header, fileType) => {
  expect(detectFileType(Buffer.from(header, 'latin1'))).toBe(fileType);
});

test.each([
  ['an upper-case extension', 'REPORT.HWP', 'REPORT'],
  ['no extension', '2027.1.8 회의록', '2027.1.8 회의록'],
  ['an appended extension', 'Plan.hwp.bin', 'Plan'],
  ['decomposed Hangul', '보고서.hwp'.normalize('NFD'), '보고서'],
  ['percent signs', '100% 달성 %2F%.hwp', '100% 달성 %2F%'],
  ['emoji', '📌 일정 👨‍👩‍👧.hwp', '📌 일정 👨‍👩‍👧'],
  ['separators and markup', '../<b>"{{a}}"\\.hwp', '../<b>"{{a}}"\\'],
  ['a line break', 'First\r\nsecond.hwp', 'First second'],
  ['1,000 characters', `${'😀'.repeat(1000)}.hwp`, '😀'.repeat(255)],
  ['only an extension', '.hwp', 'Untitled'],
])('a file name with %s gives a readable title', async (_, name, title) => {
  const tablet = await launchTablet();

  await importFile(tablet, createDocumentFile(tablet, name));

  expect(getTitles(await tablet.restart())).toEqual([title]);
});

import {when} from 'mobx';
import {createFakeDocumentBytes} from '../../dev/engine.fake';

/** A SourceFile for the fake engine. `content` goes to createFakeDocumentBytes. */
export function createDocumentFile(tablet, name, content) {
  const bytes = createFakeDocumentBytes({pages: [name], ...content});
  return tablet.createSourceFile(name, bytes);
}

export function createTextFile(tablet, name) {
  return tablet.createSourceFile(name, Buffer.from('plain text'));
}

export function getTitles({root}) {
  return root.library.visibleDocuments.map(({title}) => title);
}

export async function waitForPrompt(store) {
  await when(() => store.prompt !== null);
  return store.prompt;
}

/** Imports one file and gives `answers` to its prompts, in order. */
export async function importFile({root}, sourceFile, answers = []) {
  const results = root.importer.importFiles([sourceFile]);
  for (const answer of answers) {
    await waitForPrompt(root.importer);
    root.importer.answerPrompt(answer);
  }
  return (await results)[0];
}

/** Imports "Payslip", whose password is "secret". Resolves to its id. */
export async function importProtectedPdf(tablet, content) {
  const file = createDocumentFile(tablet, 'Payslip.pdf', {
    format: 'pdf',
    password: 'secret',
    ...content,
  });
  return (await importFile(tablet, file, ['secret'])).documentId;
}

/** Every file path and stored key, to compare before and after a failure. */
export async function listStorage({services: {fileSystem, keyValueStore}}) {
  return [
    ...(await fileSystem.listFilePaths(fileSystem.documentDirectory)),
    ...(await fileSystem.listFilePaths(fileSystem.cacheDirectory)),
    ...(await keyValueStore.getAllKeys()),
  ];
}

/** The part of `listStorage` that an empty Library does not have. */
export async function listDocumentData(tablet) {
  const names = await listStorage(tablet);
  return names.filter(name => !/(\.id|access-times\.json)$/.test(name));
}

/** Runs an export action, and returns the file that Files received. */
export async function exportToFiles({root, services}, actionName, documentId) {
  let savedFile = null;
  services.documentPicker.saveFile = async file => {
    const bytes = await services.fileSystem.readAllBytes(file.path);
    savedFile = {...file, bytes};
    return true;
  };
  const result = root.exporter[actionName](documentId);
  root.exporter.answerPrompt({destination: 'files'});
  await result;
  return savedFile;
}

/** Exports a package, and returns it as a SourceFile. */
export async function createPackageFile(tablet, documentId) {
  const file = await exportToFiles(tablet, 'exportPackage', documentId);
  return tablet.createSourceFile(file.fileName, file.bytes);
}

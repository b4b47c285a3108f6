import AnnotationStorage from '../../src/api/AnnotationStorage';
import {
  assignSetFields,
  createEmptyVersion,
} from '../../src/utils/ink/document_version';
import {createMemoryFileSystem} from './services';

export const DOCUMENT_DIRECTORY = '/documents/report';
export const ANNOTATION_DIRECTORY = `${DOCUMENT_DIRECTORY}/annotations`;

export function createVersion(fields) {
  const emptyVersion = createEmptyVersion({
    documentId: 'report',
    title: '업무 계획',
    deviceId: 'tablet',
  });
  return assignSetFields(emptyVersion, fields);
}

export async function storeVersion(version) {
  const fileSystem = createMemoryFileSystem();
  const storage = new AnnotationStorage({fileSystem});
  await storage.writeVersion(DOCUMENT_DIRECTORY, version);
  return {fileSystem, storage};
}

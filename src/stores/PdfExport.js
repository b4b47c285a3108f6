import uniq from 'lodash/uniq';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {writeAnnotatedPdf} from '../api/write_annotated_pdf';
import {ErrorCode, getErrorCode} from '../utils/errors';

function countAnnotatedPages(strokes, pageCount) {
  return uniq(strokes.map(({pageIndex}) => pageIndex)).filter(
    pageIndex => pageIndex < pageCount,
  ).length;
}

/** Exports a document with its ink as a PDF, through the Exporter. */
export default types
  .model('PdfExport', {})
  .volatile(() => ({
    /** {document, isIncorrect} while the user is asked for a PDF's password. */
    passwordPrompt: null,
  }))
  .actions(self => {
    const environment = getEnv(self);

    async function verifyPassword(document, password) {
      const openDocument = await environment.pageRenderer.open(
        document.originalPath,
        password,
      );
      await openDocument.close();
    }

    const exportDocument = flow(function* (document, password) {
      const {annotations, exporter} = getRoot(self);
      try {
        if (document.isPasswordProtected) {
          yield verifyPassword(document, password);
        }
        self.passwordPrompt = null;
        const version = yield annotations.readVersion(document.id, {
          allowUnsaved: true,
        });
        const {strokes} = version.annotationSet;
        yield exporter.runExport({
          documentId: document.id,
          extension: 'pdf',
          pageChoice: {
            annotatedPageCount: countAnnotatedPages(
              strokes,
              document.pageCount,
            ),
          },
          writeFile: request =>
            writeAnnotatedPdf(environment, {
              ...request,
              document,
              password,
              strokes,
            }),
        });
      } catch (error) {
        if (getErrorCode(error) === ErrorCode.PASSWORD_REQUIRED) {
          self.passwordPrompt = {document, isIncorrect: Boolean(password)};
        } else {
          self.passwordPrompt = null;
          exporter.showFailure(document.title, error);
        }
      }
    });

    return {
      /** An open Reader already has the password, so the user is not asked again. */
      requestExport(documentId) {
        const {library, reader} = getRoot(self);
        const password =
          reader?.documentId === documentId ? reader.password : null;
        return exportDocument(library.getDocument(documentId), password);
      },

      submitPassword(password) {
        return exportDocument(self.passwordPrompt.document, password);
      },

      cancelPassword() {
        self.passwordPrompt = null;
      },
    };
  });

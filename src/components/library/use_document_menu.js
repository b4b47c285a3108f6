import {useTranslation} from 'react-i18next';
import {SyncState} from '../../stores/enums/sync';
import {useStores} from '../context/stores';

/**
 * Returns the Menu props of a document. Call it from an observer.
 *
 * @param {(dialog: {type: 'rename' | 'delete', documentId}) => void} onOpenDialog
 */
export function useDocumentMenu(document, onOpenDialog) {
  const {t} = useTranslation();
  const {exporter, pdfExport, sync} = useStores();
  const documentId = document.id;
  const handlers = {
    resolveConflict: () => sync.showConflict(documentId),
    rename: () => onOpenDialog({type: 'rename', documentId}),
    exportPackage: () => exporter.exportPackage(documentId),
    exportPdf: () => pdfExport.requestExport(documentId),
    exportOriginal: () => exporter.exportOriginal(documentId),
    delete: () => onOpenDialog({type: 'delete', documentId}),
  };
  const hasConflict = document.syncState === SyncState.CONFLICT;
  const actions = [
    ...(hasConflict ? [{id: 'resolveConflict', icon: 'alert'}] : []),
    {id: 'rename', icon: 'rename'},
    {id: 'exportPackage', icon: 'package'},
    {id: 'exportPdf', icon: 'exportPdf'},
    {id: 'exportOriginal', icon: 'share'},
    {id: 'delete', icon: 'delete', isDestructive: true},
  ];
  return {
    label: t('library.menu.label', {title: document.title}),
    actions: actions.map(action => ({
      ...action,
      title: t(`library.menu.${action.id}`),
    })),
    onSelect: actionId => handlers[actionId](),
  };
}

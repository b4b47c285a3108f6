import {useTranslation} from 'react-i18next';
import {SyncState} from '../../stores/enums/sync';
import {useStores} from '../context/stores';
import {createExportActions} from '../export/export_actions';

/**
 * Returns the Menu props of a document. Call it from an observer.
 *
 * @param {(dialog: {type: 'rename' | 'delete', documentId}) => void} onOpenDialog
 */
export function useDocumentMenu(document, onOpenDialog) {
  const {t} = useTranslation();
  const root = useStores();
  const documentId = document.id;
  const conflictAction = {
    id: 'resolveConflict',
    title: t('library.menu.resolveConflict'),
    icon: 'alert',
    onSelect: () => root.sync.showConflict(documentId),
  };
  const actions = [
    ...(document.syncState === SyncState.CONFLICT ? [conflictAction] : []),
    {
      id: 'rename',
      title: t('library.menu.rename'),
      icon: 'rename',
      onSelect: () => onOpenDialog({type: 'rename', documentId}),
    },
    ...createExportActions(root, documentId, t),
    {
      id: 'delete',
      title: t('library.menu.delete'),
      icon: 'delete',
      isDestructive: true,
      onSelect: () => onOpenDialog({type: 'delete', documentId}),
    },
  ];
  return {label: t('library.menu.label', {title: document.title}), actions};
}

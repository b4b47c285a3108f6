/** The Menu actions that export a document, in the Library and in the Reader. */
export function createExportActions({exporter, pdfExport}, documentId, t) {
  return [
    {id: 'exportPackage', icon: 'package', runExport: exporter.exportPackage},
    {id: 'exportPdf', icon: 'exportPdf', runExport: pdfExport.requestExport},
    {id: 'exportOriginal', icon: 'share', runExport: exporter.exportOriginal},
  ].map(({id, icon, runExport}) => ({
    id,
    title: t(`library.menu.${id}`),
    icon,
    onSelect: () => runExport(documentId),
  }));
}

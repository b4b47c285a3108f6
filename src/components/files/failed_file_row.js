import Icon from '../common/icon';
import FileRow from './file_row';

export default function FailedFileRow({fileName}) {
  return (
    <FileRow
      leading={<Icon name="documentError" color="danger" />}
      fileName={fileName}
    />
  );
}

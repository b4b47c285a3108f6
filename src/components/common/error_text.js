import Text from './text';
import {useAnnouncement} from './use_announcement';

/** An error beside the control that caused it. */
export default function ErrorText({message, style}) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="danger" style={style}>
      {message}
    </Text>
  );
}

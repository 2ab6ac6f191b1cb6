import { View } from 'react-native';
import { tones } from '../../theme/index.js';
import IconText from '../display/IconText.js';
import useAnnouncement from '../feedback/useAnnouncement.js';

/** An error or a warning below a field, announced to screen readers when it appears. */
export default function FieldMessage({ message, tone = 'danger' }) {
  const announcementProps = useAnnouncement(message);
  return (
    <View {...announcementProps}>
      <IconText role="alert" icon="alert-circle" variant="caption" color={tones[tone].emphasis}>
        {message}
      </IconText>
    </View>
  );
}

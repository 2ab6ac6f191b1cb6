import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { tones } from '../../theme/index.js';
import IconText from '../display/IconText.js';

/** An error or a warning below a field, announced to screen readers when it appears. */
export default function FieldMessage({ message, tone = 'danger' }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <IconText role="alert" icon="alert-circle" variant="caption" color={tones[tone].emphasis}>
      {message}
    </IconText>
  );
}

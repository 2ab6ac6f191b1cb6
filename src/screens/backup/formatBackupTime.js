import { format } from 'date-fns/format';

/** Always has the year, because a backup may be opened years later. */
export default function formatBackupTime(dateTime) {
  return format(dateTime, 'MMM d, yyyy, h:mm a');
}

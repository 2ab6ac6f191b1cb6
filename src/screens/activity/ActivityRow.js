import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/display/AppText.js';
import Icon from '../../components/display/Icon.js';
import ListRow from '../../components/lists/ListRow.js';
import memoizeShallow from '../../components/memoizeShallow.js';
import { useToday } from '../../context/TodayContext.js';
import { colors } from '../../theme/index.js';
import {
  convertToCalendarDate,
  formatDateTime,
  formatShortDate,
} from '../../utils/calendarDate.js';

const ICON_BY_KIND = {
  status: 'swap-horizontal',
  edit: 'create-outline',
  packetCopied: 'copy-outline',
  exported: 'share-outline',
};

/** The user's own entries open their editor. The text of an entry is never shortened. */
function ActivityRow({ entry }) {
  const navigation = useNavigation();
  const today = useToday();

  if (entry.kind !== 'note') {
    return (
      <ListRow leading={<Icon name={ICON_BY_KIND[entry.kind]} />}>
        <AppText variant="strong">{entry.detail}</AppText>
        <AppText variant="caption">{formatDateTime(entry.at, today)}</AppText>
      </ListRow>
    );
  }
  return (
    <ListRow
      leading={<Icon name="chatbubble-ellipses" color={colors.primary} />}
      hasChevron
      onPress={() => navigation.navigate('LogUpdate', { claimId: entry.claimId, entry })}
    >
      <AppText>{entry.detail}</AppText>
      <AppText variant="caption">
        {formatShortDate(convertToCalendarDate(entry.at), today)} · Your log
      </AppText>
    </ListRow>
  );
}

export default memoizeShallow(ActivityRow);

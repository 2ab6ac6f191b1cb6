import { useWindowDimensions } from 'react-native';
import Icon from '../../components/display/Icon.js';
import NoticeBanner from '../../components/feedback/NoticeBanner.js';
import SectionCard from '../../components/layout/SectionCard.js';
import ListRow from '../../components/lists/ListRow.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { UNDO_DAYS } from '../../store/backup/undoCopies.js';
import { colors } from '../../theme/index.js';
import { joinText } from '../../utils/text.js';
import ComparisonTable from './ComparisonTable.js';
import formatBackupTime from './formatBackupTime.js';

// In points at normal text size. A smaller screen scrolls, so there the warning precedes the table.
const MIN_FULL_WIDTH = 360;
const MIN_FULL_HEIGHT = 600;

const REPLACEMENT_TITLE = 'Restoring replaces everything on this phone.';

function describeEffect(phone, formatCount) {
  if (!phone) {
    return {
      title: REPLACEMENT_TITLE,
      message: 'Its records are damaged, so they can’t be compared. The damaged file is kept.',
    };
  }
  if (phone.claimCount === 0) {
    return {
      tone: 'info',
      title: 'This phone has no claims to lose.',
      message: 'Its settings are replaced with those in the backup.',
    };
  }

  const { newerCount, olderCount } = phone;
  const describeClaims = (count, location) =>
    `${formatCount(count, 'claim')} ${location} ${count === 1 ? 'is' : 'are'}`;
  const sentences = [
    newerCount > 0
      ? `${describeClaims(newerCount, 'here')} new or changed since this backup.`
      : 'No claim here is newer than this backup.',
    olderCount > 0 && `${describeClaims(olderCount, 'in it')} missing or older here.`,
    `You can undo the restore for ${UNDO_DAYS} days.`,
  ];
  return { title: REPLACEMENT_TITLE, message: joinText(sentences, ' ') };
}

/** What a checked backup holds, beside what it would replace. */
export default function RestoreReview({ inspection: { createdAt, backup, phone } }) {
  const { formatCount } = useNumberFormat();
  const { width, height, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_WIDTH;
  const isScrolling = isNarrow || height / fontScale < MIN_FULL_HEIGHT;
  const warning = <NoticeBanner {...describeEffect(phone, formatCount)} />;
  return (
    <>
      <SectionCard isFlush>
        <ListRow
          leading={<Icon name="checkmark-circle" size={28} color={colors.success} />}
          title="This backup is complete"
          subtitle={joinText([formatBackupTime(createdAt), backup.settings.companyName])}
        />
      </SectionCard>
      {isScrolling && warning}
      <ComparisonTable backup={backup} phone={phone} isStacked={isNarrow} />
      {!isScrolling && warning}
    </>
  );
}

import AppText from '../../../components/display/AppText.js';
import DateBadge from '../../../components/display/DateBadge.js';
import ListRow from '../../../components/lists/ListRow.js';
import { useToday } from '../../../context/TodayContext.js';
import { getNextActionText } from '../../../domain/claim.js';
import { describeActionDate } from '../../../domain/deadline.js';
import { colors } from '../../../theme/index.js';

export default function NextActionRow({ nextAction, nextActionDate, carrier, onPress }) {
  const title = getNextActionText({ nextAction });
  const { text, isLate } = describeActionDate(nextActionDate, useToday());

  return (
    <ListRow
      leading={<DateBadge date={nextActionDate} isLate={isLate} />}
      title={title}
      hasChevron
      onPress={onPress}
    >
      <AppText variant="caption" numberOfLines={2}>
        <AppText variant={isLate ? 'captionStrong' : 'caption'} color={isLate && colors.danger}>
          {text}
        </AppText>
        {carrier && ` · ${carrier}`}
      </AppText>
    </ListRow>
  );
}

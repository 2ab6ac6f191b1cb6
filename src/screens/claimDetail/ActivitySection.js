import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import TextButton from '../../components/buttons/TextButton.js';
import Icon from '../../components/display/Icon.js';
import TitledSection from '../../components/layout/TitledSection.js';
import ListRow from '../../components/lists/ListRow.js';
import RowGroup from '../../components/lists/RowGroup.js';
import { colors } from '../../theme/index.js';
import ActivityRow from '../activity/ActivityRow.js';
import ActivityStatusRow from '../activity/ActivityStatusRow.js';
import useActivity from '../activity/useActivity.js';

const RECENT_ENTRY_COUNT = 3;

/** `hasLogButton` adds the way to Log Update, for a claim whose footer does not have it. */
function ActivitySection({ claimId, hasLogButton }) {
  const navigation = useNavigation();
  const { entries, status, retryRead } = useActivity(claimId);

  return (
    <TitledSection
      title="Activity"
      action={
        entries.length > RECENT_ENTRY_COUNT && (
          <TextButton
            title="Show all"
            onPress={() => navigation.navigate('Activity', { claimId })}
          />
        )
      }
      isFlush
    >
      <ActivityStatusRow status={status} onRetry={retryRead} />
      <RowGroup>
        {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
          <ActivityRow key={entry.id} entry={entry} />
        ))}
        {hasLogButton && (
          <ListRow
            leading={<Icon name="add" color={colors.primary} />}
            title="Log Update"
            label="Log Update"
            titleColor={colors.primary}
            onPress={() => navigation.navigate('LogUpdate', { claimId })}
          />
        )}
      </RowGroup>
    </TitledSection>
  );
}

export default memo(ActivitySection);

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import TextButton from '../../components/buttons/TextButton.js';
import TitledSection from '../../components/layout/TitledSection.js';
import RowGroup from '../../components/lists/RowGroup.js';
import ActivityRow from '../activity/ActivityRow.js';
import ActivityStatusRow from '../activity/ActivityStatusRow.js';
import useActivity from '../activity/useActivity.js';

const RECENT_ENTRY_COUNT = 3;

function ActivitySection({ claimId }) {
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
        {entries.slice(0, RECENT_ENTRY_COUNT).map(({ id, kind, detail, at }) => (
          <ActivityRow key={id} kind={kind} detail={detail} at={at} />
        ))}
      </RowGroup>
    </TitledSection>
  );
}

export default memo(ActivitySection);

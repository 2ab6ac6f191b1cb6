import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import AppText from '../../components/AppText.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import TitledSection from '../../components/TitledSection.js';
import { hasNextAction } from '../../domain/claim.js';
import { colors } from '../../theme/index.js';
import NextActionRow from '../shared/NextActionRow.js';

function FollowUpSection({ claimId, nextAction, nextActionDate, notes }) {
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('EditClaim', { claimId, isFollowUpOnly: true });
  const rowProps = { hasChevron: true, titleColor: colors.primary, onPress: openEditor };

  return (
    <TitledSection title="Next action and notes" isFlush>
      <RowGroup>
        {hasNextAction({ nextAction, nextActionDate }) ? (
          <NextActionRow
            nextAction={nextAction}
            nextActionDate={nextActionDate}
            onPress={openEditor}
          />
        ) : (
          <ListRow title="Add a next action" {...rowProps} />
        )}
        {notes ? (
          <ListRow label={`Notes: ${notes}`} {...rowProps}>
            <AppText numberOfLines={8}>{notes}</AppText>
          </ListRow>
        ) : (
          <ListRow title="Add notes" {...rowProps} />
        )}
      </RowGroup>
    </TitledSection>
  );
}

export default memo(FollowUpSection);

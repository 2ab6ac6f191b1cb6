import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import AppText from '../../components/display/AppText.js';
import TitledSection from '../../components/layout/TitledSection.js';
import ListRow from '../../components/lists/ListRow.js';
import RowGroup from '../../components/lists/RowGroup.js';
import { hasNextAction } from '../../domain/status.js';
import { colors } from '../../theme/index.js';
import { truncateText } from '../../utils/text.js';
import NextActionRow from '../shared/claims/NextActionRow.js';

const MAX_NOTES_PREVIEW_LENGTH = 600;

function FollowUpSection({ claimId, nextAction, nextActionDate, notes }) {
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('EditClaim', { claimId, isFollowUpOnly: true });
  const notesPreview = truncateText(notes, MAX_NOTES_PREVIEW_LENGTH);
  const rowProps = { hasChevron: true, titleColor: colors.primary, onPress: openEditor };

  return (
    <TitledSection title="Next action and notes" isFlush>
      <RowGroup>
        {hasNextAction({ nextAction, nextActionDate }) ? (
          <NextActionRow claim={{ id: claimId, nextAction, nextActionDate }} onPress={openEditor} />
        ) : (
          <ListRow title="Add a next action" {...rowProps} />
        )}
        {notes ? (
          <ListRow label={`Notes: ${notesPreview}`} {...rowProps}>
            <AppText numberOfLines={8}>{notesPreview}</AppText>
          </ListRow>
        ) : (
          <ListRow title="Add notes" {...rowProps} />
        )}
      </RowGroup>
    </TitledSection>
  );
}

export default memo(FollowUpSection);

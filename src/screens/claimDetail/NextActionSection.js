import { useNavigation } from '@react-navigation/native';
import TitledSection from '../../components/layout/TitledSection.js';
import ListRow from '../../components/lists/ListRow.js';
import memoizeShallow from '../../components/memoizeShallow.js';
import { canEditNextAction, hasNextAction } from '../../domain/status.js';
import { colors } from '../../theme/index.js';
import NextActionRow from '../shared/claims/NextActionRow.js';

function NextActionSection({ claim }) {
  const navigation = useNavigation();
  const openLogUpdate = () => navigation.navigate('LogUpdate', { claimId: claim.id });
  if (!canEditNextAction(claim)) return null;

  return (
    <TitledSection title="Next action" isFlush>
      {hasNextAction(claim) ? (
        <NextActionRow claim={claim} onPress={openLogUpdate} />
      ) : (
        <ListRow
          title="Add a next action"
          titleColor={colors.primary}
          hasChevron
          onPress={openLogUpdate}
        />
      )}
    </TitledSection>
  );
}

export default memoizeShallow(NextActionSection);

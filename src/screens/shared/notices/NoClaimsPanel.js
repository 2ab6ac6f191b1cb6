import { useNavigation } from '@react-navigation/native';
import ActionButton from '../../../components/buttons/ActionButton.js';
import TextButton from '../../../components/buttons/TextButton.js';
import MessagePanel from '../../../components/feedback/MessagePanel.js';
import ScrollBody from '../../../components/layout/ScrollBody.js';
import useRestorePicker from '../../backup/useRestorePicker.js';

export default function NoClaimsPanel() {
  const navigation = useNavigation();
  const pickAndRestore = useRestorePicker();
  return (
    <ScrollBody>
      <MessagePanel
        icon="cube-outline"
        title="No claims yet"
        message="When freight arrives damaged, short or rejected, log it here. The Board then shows what is due and what proof is missing."
      >
        <ActionButton
          title="New Claim"
          icon="add"
          onPress={() => navigation.navigate('NewClaim')}
        />
        <TextButton title="Restore from Backup" variant="strong" onPress={pickAndRestore} />
      </MessagePanel>
    </ScrollBody>
  );
}

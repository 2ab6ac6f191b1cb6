import { useNavigation } from '@react-navigation/native';
import Icon from '../../components/display/Icon.js';
import TitledSection from '../../components/layout/TitledSection.js';
import ListRow from '../../components/lists/ListRow.js';
import RowGroup from '../../components/lists/RowGroup.js';
import { colors } from '../../theme/index.js';
import useLastBackup from '../backup/useLastBackup.js';

export default function DataSection() {
  const navigation = useNavigation();
  const { summaryText } = useLastBackup();
  return (
    <TitledSection title="Your data" isFlush>
      <RowGroup>
        <ListRow
          leading={<Icon name="shield-checkmark-outline" color={colors.primary} />}
          title="Backup and Restore"
          subtitle={summaryText}
          label={`Backup and Restore, ${summaryText}`}
          hasChevron
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          leading={<Icon name="share-outline" color={colors.primary} />}
          title="Export CSV"
          hasChevron
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          leading={<Icon name="trash-outline" color={colors.danger} />}
          title="Delete all data"
          titleColor={colors.danger}
          hasChevron
          onPress={() => navigation.navigate('DeleteData')}
        />
      </RowGroup>
    </TitledSection>
  );
}

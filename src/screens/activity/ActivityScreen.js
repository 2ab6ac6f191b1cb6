import { FlatList, StyleSheet, View } from 'react-native';
import RowDivider from '../../components/RowDivider.js';
import { colors, contentColumn } from '../../theme/index.js';
import StackScreenFrame from '../shared/StackScreenFrame.js';
import ActivityRow from './ActivityRow.js';
import ActivityStatusRow from './ActivityStatusRow.js';
import useActivity from './useActivity.js';

function renderEntry({ item }) {
  return <ActivityRow kind={item.kind} detail={item.detail} at={item.at} />;
}

export default function ActivityScreen({ route }) {
  const { entries, status, retryRead } = useActivity(route.params.claimId);
  return (
    <StackScreenFrame title="Activity">
      <View style={styles.page}>
        <FlatList
          tabIndex={0}
          data={entries}
          renderItem={renderEntry}
          initialNumToRender={14}
          ItemSeparatorComponent={RowDivider}
          ListHeaderComponent={<ActivityStatusRow status={status} onRetry={retryRead} />}
          contentContainerStyle={contentColumn}
        />
      </View>
    </StackScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.surface },
});

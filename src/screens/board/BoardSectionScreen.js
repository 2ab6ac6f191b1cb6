import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import MessagePanel from '../../components/feedback/MessagePanel.js';
import ScrollBody from '../../components/layout/ScrollBody.js';
import CardList from '../../components/lists/CardList.js';
import { buildBoardSection } from '../../domain/board.js';
import { spacing } from '../../theme/index.js';
import StackScreenFrame from '../shared/frames/StackScreenFrame.js';
import SectionTotal from './SectionTotal.js';
import { SECTION_VIEWS } from './sectionViews.js';
import useActiveClaims from './useActiveClaims.js';

export default function BoardSectionScreen({ navigation, route }) {
  const { sectionKey } = route.params;
  const { title, Row, emptyText, hasTotal } = SECTION_VIEWS[sectionKey];
  const activeClaims = useActiveClaims();
  const { claims, ...totals } = useMemo(
    () => buildBoardSection(activeClaims, sectionKey),
    [activeClaims, sectionKey],
  );

  return (
    <StackScreenFrame title={title}>
      {claims.length > 0 ? (
        <CardList
          items={claims}
          renderRow={(claim) => <Row claim={claim} />}
          header={<SectionTotal {...totals} hasTotal={hasTotal} style={styles.total} />}
          hasDividers
          initialRowCount={10}
        />
      ) : (
        <ScrollBody>
          <MessagePanel
            icon="checkmark-done"
            tone="success"
            title="All caught up"
            message={emptyText}
          >
            <ActionButton title="Back to Board" onPress={() => navigation.goBack()} />
          </MessagePanel>
        </ScrollBody>
      )}
    </StackScreenFrame>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: spacing.xxs, paddingBottom: spacing.md },
});

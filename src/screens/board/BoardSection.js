import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import TextButton from '../../components/buttons/TextButton.js';
import TitledSection from '../../components/layout/TitledSection.js';
import ListRow from '../../components/lists/ListRow.js';
import RowGroup from '../../components/lists/RowGroup.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { spacing } from '../../theme/index.js';
import SectionTotal from './SectionTotal.js';
import { SECTION_VIEWS } from './sectionViews.js';

/** `section` is `sections[sectionKey]` of buildBoard. `children` precede its rows. */
export default function BoardSection({ sectionKey, section, children }) {
  const navigation = useNavigation();
  const { formatQuantity } = useNumberFormat();
  const { title, Row, emptyText, hasTotal } = SECTION_VIEWS[sectionKey];
  const { claims, claimCount, valueMinor } = section;
  const showAllTitle = `Show all ${formatQuantity(claimCount)}`;

  const total = hasTotal && (
    <SectionTotal claimCount={claimCount} valueMinor={valueMinor} hasTotal style={styles.total} />
  );

  return (
    <TitledSection title={title} action={total} isFlush>
      <RowGroup>
        {children}
        {claimCount === 0 && <ListRow subtitle={emptyText} />}
        {claims.map((claim) => (
          <Row key={claim.id} claim={claim} />
        ))}
        {claimCount > claims.length && (
          <TextButton
            title={showAllTitle}
            label={`${showAllTitle}: ${title}`}
            onPress={() => navigation.navigate('BoardSection', { sectionKey })}
          />
        )}
      </RowGroup>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  total: { paddingVertical: spacing.md },
});

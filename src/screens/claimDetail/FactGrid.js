import { StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText.js';
import WrapRow from '../../components/layout/WrapRow.js';
import { spacing } from '../../theme/index.js';
import CopyTarget from '../shared/claims/CopyTarget.js';

/** Shows each non-empty entry of `textByName`, which a long press copies. */
export default function FactGrid({ textByName }) {
  const facts = Object.entries(textByName).filter(([, text]) => text);
  return (
    <WrapRow gap={0}>
      {facts.map(([name, text]) => (
        <CopyTarget key={name} name={name} text={text} style={styles.fact}>
          <AppText variant="overline">{name}</AppText>
          <AppText variant="strong" numberOfLines={3}>
            {text}
          </AppText>
        </CopyTarget>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  // Two columns; a value wider than its column takes the whole row.
  fact: {
    minWidth: '50%',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
});

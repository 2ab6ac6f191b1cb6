import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import SectionCard from './SectionCard.js';
import WrapRow from './WrapRow.js';

/** A heading, with an optional control beside it, above a card. */
export default function TitledSection({ title, action, isFlush = false, children }) {
  return (
    <View>
      <WrapRow isSpread rowGap={0} style={[styles.heading, action && styles.headingWithAction]}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {action}
      </WrapRow>
      <SectionCard isFlush={isFlush}>{children}</SectionCard>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xxs, paddingVertical: spacing.sm },
  // The control's touch target supplies the vertical space.
  headingWithAction: { paddingVertical: 0, marginTop: -spacing.xs },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../theme/index.js';
import WrapRow from '../layout/WrapRow.js';
import AppText from './AppText.js';
import { getFigureVariant } from './Metric.js';

/** An editor's live total. `detail` is its arithmetic, or the reason that `valueText` is missing. */
function ValuePanel({ label, detail, valueText = '—', note, noteColor }) {
  return (
    <WrapRow isSpread rowGap={spacing.xs} style={styles.panel}>
      <View style={styles.text}>
        <AppText variant="overline" color={tones.info.text}>
          {label}
        </AppText>
        <AppText variant="detail" color={colors.secondaryText}>
          {detail}
        </AppText>
        {note && (
          <AppText variant="captionStrong" color={noteColor}>
            {note}
          </AppText>
        )}
      </View>
      <AppText variant={getFigureVariant(valueText)} color={tones.info.text}>
        {valueText}
      </AppText>
    </WrapRow>
  );
}

export default memo(ValuePanel);

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.primaryBackground,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    borderRadius: radii.card,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
});

import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import IconText from '../../components/display/IconText.js';
import { getFigureVariant } from '../../components/display/Metric.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import WrapRow from '../../components/layout/WrapRow.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { describeClosed } from '../../domain/summaryText.js';
import { colors, spacing } from '../../theme/index.js';

const AMOUNT_VARIANTS = ['countdown', 'metric', 'compactMetric'];

export default function ReceivedFigures({ closed, title, emptyText }) {
  const numberFormat = useNumberFormat();
  const texts = describeClosed(closed, numberFormat);
  if (!texts) return <AppText variant="caption">{emptyText}</AppText>;

  const amountColor = closed.receivedMinor > 0 ? colors.success : colors.secondaryText;
  return (
    <View style={styles.figures}>
      <View>
        <AppText variant="overline">{title}</AppText>
        <WrapRow isSpread rowGap={0} style={styles.amounts}>
          <AppText
            variant={getFigureVariant(texts.amountText, AMOUNT_VARIANTS)}
            color={amountColor}
          >
            {texts.amountText}
          </AppText>
          {texts.percentText && <AppText variant="metric">{texts.percentText}</AppText>}
        </WrapRow>
      </View>
      {texts.percentText && (
        <ProgressBar
          label="Share of the estimate received"
          value={closed.receivedMinor}
          total={closed.valueMinor}
        />
      )}
      <View>
        {texts.baseText && <AppText variant="caption">{texts.baseText}</AppText>}
        <AppText variant="caption">{texts.countsText}</AppText>
      </View>
      {texts.unrecordedText && (
        <IconText icon="information-circle-outline" variant="caption">
          {texts.unrecordedText}
        </IconText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.sm },
  amounts: { alignItems: 'baseline' },
});

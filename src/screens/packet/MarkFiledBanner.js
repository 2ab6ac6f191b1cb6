import { StyleSheet, View } from 'react-native';
import TextButton from '../../components/buttons/TextButton.js';
import IconText from '../../components/display/IconText.js';
import WrapRow from '../../components/layout/WrapRow.js';
import { contentColumn, spacing, tones } from '../../theme/index.js';

// The share sheet does not report whether anything was sent.
const MESSAGE_BY_METHOD = {
  copied: 'Copied. Once you have sent it:',
  shared: 'Once you have sent it:',
};

export default function MarkFiledBanner({ deliveryMethod, onPress }) {
  return (
    <View style={styles.band}>
      <WrapRow isSpread gap={spacing.sm} rowGap={0} style={styles.content}>
        <View style={styles.message}>
          <IconText icon="checkmark-circle" color={tones.success.text}>
            {MESSAGE_BY_METHOD[deliveryMethod]}
          </IconText>
        </View>
        <TextButton
          title="Mark as Filed"
          variant="heading"
          color={tones.success.text}
          onPress={onPress}
        />
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: tones.success.tint },
  content: { ...contentColumn, paddingHorizontal: spacing.lg },
  message: { flexGrow: 1, flexBasis: '50%', paddingVertical: spacing.sm },
});

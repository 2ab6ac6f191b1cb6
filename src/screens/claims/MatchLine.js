import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import Icon from '../../components/display/Icon.js';
import { colors, spacing, typography } from '../../theme/index.js';

/** The field by which a search found the claim, with the match in bold. */
export default function MatchLine({ label, segments }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: typography.caption.lineHeight * fontScale }]}>
        <Icon name="search" size={13} />
      </View>
      <AppText variant="caption" numberOfLines={Math.ceil(2 * fontScale)}>
        {`${label}: `}
        {segments.map(({ text, isMatch }, index) => (
          <Text key={index} style={isMatch && styles.match}>
            {text}
          </Text>
        ))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  icon: { justifyContent: 'center' },
  match: { fontWeight: '700', color: colors.text },
});

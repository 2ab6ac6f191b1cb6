import { StyleSheet, View } from 'react-native';
import { radii, tones } from '../../theme/index.js';
import Icon from './Icon.js';

export default function IconTile({ name, tone = 'info', size = 44, isRound = false }) {
  const { text, tint } = tones[tone];
  const borderRadius = isRound ? radii.pill : radii.button;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tint }]}>
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

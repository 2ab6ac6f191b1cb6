import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import WrapRow from '../layout/WrapRow.js';

/** Buttons that share the width in proportion to their titles, and stack when they do not fit. */
export default function ButtonRow({ style, children }) {
  return (
    <WrapRow gap={spacing.sm} style={style}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});

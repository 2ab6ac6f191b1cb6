import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import WrapRow from './WrapRow.js';

/** Equal columns that stack below `minColumnWidth`, which grows with the system font scale. */
export default function ColumnRow({ minColumnWidth, children, ...props }) {
  const { fontScale } = useWindowDimensions();
  return (
    <WrapRow {...props}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>
          {child}
        </View>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
});

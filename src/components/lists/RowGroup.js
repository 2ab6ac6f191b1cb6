import { Children, Fragment } from 'react';
import { View } from 'react-native';
import RowDivider from './RowDivider.js';

/** Draws a divider between each two rows. */
export default function RowGroup({ children, ...props }) {
  return (
    <View {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <RowDivider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

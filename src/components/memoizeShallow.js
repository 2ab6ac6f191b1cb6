import { memo } from 'react';
import { shallow } from 'zustand/shallow';

/** Like `memo`, but an array or object prop with identical members counts as unchanged. */
export default function memoizeShallow(Component) {
  return memo(Component, (previousProps, props) =>
    Object.keys({ ...previousProps, ...props }).every((name) =>
      typeof props[name] === 'function'
        ? previousProps[name] === props[name]
        : shallow(previousProps[name], props[name]),
    ),
  );
}

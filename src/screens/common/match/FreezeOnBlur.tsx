import { useIsFocused } from '@react-navigation/native';
import { memo, type PropsWithChildren } from 'react';

const FocusedChildren = memo(
  function FocusedChildren({ children }: PropsWithChildren<{ isFocused: boolean }>) {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isFocused,
);

/**
 * Keeps the last `children` while another screen covers this one. The stack's own `freezeOnBlur`
 * option exempts the screen directly below the top.
 */
export function FreezeOnBlur({ children }: PropsWithChildren) {
  return <FocusedChildren isFocused={useIsFocused()}>{children}</FocusedChildren>;
}

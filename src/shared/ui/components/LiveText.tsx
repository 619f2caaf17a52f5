import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** Text that a screen reader says when it appears or changes. On a phone, neither a role nor `aria-live` does that. */
export function LiveText(
  props: ComponentProps<typeof Text> & { children: string },
): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.children);
  }, [props.children]);

  return <Text {...props} />;
}

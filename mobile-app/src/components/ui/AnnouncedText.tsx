import { type ComponentProps, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

/** Screen readers read each change of `children`. A native `Text` ignores `aria-live`. */
export function AnnouncedText(props: ComponentProps<typeof Text> & { children: string }) {
  const text = props.children;
  const previousTextRef = useRef(text);

  useEffect(() => {
    if (text !== previousTextRef.current) {
      previousTextRef.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  return <Text {...props} />;
}

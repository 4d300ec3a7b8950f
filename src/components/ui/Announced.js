import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/** Has screen readers speak `message` when it appears or changes. */
export function Announced({ message, urgent, ...props }) {
  // Android and browsers have live regions; iOS has to be told.
  useEffect(() => {
    if (Platform.OS === 'ios' && message) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: !urgent });
    }
  }, [message, urgent]);

  return <View role={urgent ? 'alert' : 'status'} aria-live={urgent ? 'assertive' : 'polite'} {...props} />;
}

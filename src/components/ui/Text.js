import { Text as NativeText } from 'react-native';
import { color, type } from '../../constants/tokens';

/** `variant` is a key of the type scale and `ink` a key of the colors. */
export function Text({ variant = 'body', ink = 'text', centered, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[type[variant], { color: color[ink] }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}

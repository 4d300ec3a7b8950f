import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { color, font, radius, size, space } from '../../constants/tokens';
import { Announced } from './Announced';
import { Text } from './Text';

/** A text input between its label and its error. */
export function Field({ label, error, style, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="headline" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        maxFontSizeMultiplier={2}
        placeholderTextColor={color.textMuted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, error && styles.wrong, style]}
        {...props}
      />
      {error && (
        <Announced urgent message={error}>
          <Text ink="danger">{error}</Text>
        </Announced>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    minHeight: size.target + space.xs,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: color.borderStrong,
    borderRadius: radius.card,
    color: color.text,
    fontFamily: font.regular,
    // Safari zooms in on a smaller field.
    fontSize: 16,
  },
  focused: {
    borderColor: color.primary,
    outlineColor: color.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  wrong: { borderColor: color.danger, outlineColor: color.danger },
});

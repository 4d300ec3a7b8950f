import { StyleSheet } from 'react-native';
import { color, space } from '../../constants/tokens';
import { Announced } from '../ui/Announced';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function describe({ status, uri, watermarked }) {
  if (status === 'loading') return 'Getting your image…';
  if (!uri) return 'Nothing to export yet';
  return watermarked ? 'A watermarked JPEG, never cropped' : 'A clean JPEG, never cropped';
}

/** One line that is always there, so the sheet does not jump under the finger between exports. */
export function ExportStatus({ file, confirmation }) {
  return (
    <Announced message={confirmation} style={styles.line}>
      {confirmation && <Icon name="passed" color={color.success} />}
      <Text
        variant={confirmation ? 'headline' : 'body'}
        ink={confirmation ? 'success' : 'textMuted'}
        centered
        style={styles.words}
      >
        {confirmation || describe(file)}
      </Text>
    </Announced>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { EXPORT_FORMATS } from '../../../supabase/functions/_shared/catalog.js';
import { color, space } from '../../constants/tokens';
import { exportLayout } from '../../utils/exportLayout';
import { ChoiceCard } from '../ui/ChoiceCard';
import { Text } from '../ui/Text';
import { FormatPreview } from './FormatPreview';

export function FormatChoices({ result, file, chosen, onChoose }) {
  return (
    <View role="radiogroup" aria-label="Format" style={styles.row}>
      {Object.entries(EXPORT_FORMATS).map(([format, { name }]) => {
        const layout = exportLayout(result, format);
        return (
          <ChoiceCard
            key={format}
            aria-label={`${name}, ${layout.width} × ${layout.height} pixels`}
            chosen={format === chosen}
            onPress={() => onChoose(format)}
            style={styles.card}
          >
            <View style={styles.stage}>
              <FormatPreview layout={layout} file={file} />
            </View>
            <Text variant="headline" centered maxFontSizeMultiplier={1.4}>
              {name}
            </Text>
            <Text variant="caption" ink="textMuted" centered>
              {layout.width} × {layout.height}
            </Text>
          </ChoiceCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, marginBottom: space.xs },
  card: { flex: 1, paddingBottom: space.md, backgroundColor: color.surface },
  stage: { aspectRatio: 4 / 5, justifyContent: 'center', paddingHorizontal: space.sm },
});

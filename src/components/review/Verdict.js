import { StyleSheet, View } from 'react-native';
import { CHECKLIST_WORDING } from '../../constants/reviewWording';
import { space } from '../../constants/tokens';
import { canExport, untickedItems } from '../../utils/taskState';
import { Announced } from '../ui/Announced';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

function describeProgress(result) {
  const unticked = untickedItems(result);
  if (result.status === 'rejected') return 'A rejected result can’t be exported.';
  if (unticked.length === 0) return 'All ticked. Ready to export.';
  if (unticked.length === 1) return `Tick “${CHECKLIST_WORDING[unticked[0]].label}” to export.`;
  return `Tick ${unticked.length} more checklist items to export.`;
}

/** Reject and Export, under a line that says what Export waits for. */
export function Verdict({ result, onReject, onExport }) {
  const progress = describeProgress(result);
  return (
    <>
      <Announced message={progress}>
        <Text variant="caption" ink="textMuted" centered maxFontSizeMultiplier={1.3}>
          {progress}
        </Text>
      </Announced>
      <View style={styles.buttons}>
        <Button
          variant="destructive"
          label="Reject"
          disabled={result.status === 'rejected'}
          onPress={onReject}
          style={styles.reject}
        />
        <Button label="Export" disabled={!canExport(result)} onPress={onExport} style={styles.export} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.md },
  reject: { flexGrow: 1 },
  export: { flexGrow: 4 },
});

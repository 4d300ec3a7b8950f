import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space } from '../../constants/tokens';
import { Announced } from '../ui/Announced';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

const MODES = { slider: 'Slider', sideBySide: 'Side by side' };
const MODE_ICONS = { slider: 'split', sideBySide: 'pair' };
const LEAST_WIDTH_FOR_WORDS = 360;

export function ViewerToolbar({ mode, onModeChange, camera: { steps, restingZoom }, canZoom, canCompare }) {
  const { width, fontScale } = useWindowDimensions();
  const fitsWords = Math.min(width, size.column) / fontScale >= LEAST_WIDTH_FOR_WORDS;
  const spokenZoom = `Zoom ${Number(restingZoom.toFixed(1))}×`;
  const zoomButton = (step) => ({ variant: 'icon', disabled: !canZoom || !step, onPress: step });

  return (
    <View style={styles.toolbar}>
      {canCompare && (
        <Toggle
          label="Comparison"
          options={MODES}
          icons={fitsWords ? undefined : MODE_ICONS}
          value={mode}
          onChange={onModeChange}
          style={styles.modes}
        />
      )}
      <Button icon="minus" label="Zoom out" {...zoomButton(steps.zoomOut)} />
      <Button icon="plus" label="Zoom in" {...zoomButton(steps.zoomIn)} />
      <Announced message={spokenZoom} style={styles.spokenOnly}>
        <Text>{spokenZoom}</Text>
      </Announced>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.sm },
  modes: { flex: 1 },
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});

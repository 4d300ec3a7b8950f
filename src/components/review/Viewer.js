import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/tokens';
import { layOutStage } from '../../utils/viewerGeometry';
import { Stage } from './Stage';
import { StageStandIn } from './StageStandIn';
import { useCamera } from './useCamera';
import { useDivider } from './useDivider';
import { ViewerToolbar } from './ViewerToolbar';

const UNMEASURED = { width: 100, height: 100 };

/** Compares two pictures from usePicture. `frame` is the rect of the photo that the result covers. */
export function Viewer({ before, after, frame, style }) {
  const [size, setSize] = useState(UNMEASURED);
  const [mode, setMode] = useState('slider');
  const isSideBySide = mode === 'sideBySide' && !before.hasFailed;
  const { width, height } = before;
  const stage = useMemo(
    () => layOutStage({ size, isSideBySide, frame, photoSize: { width, height } }),
    [size, isSideBySide, frame, width, height],
  );
  const camera = useCamera(stage);
  const divider = useDivider();
  const isShown = size !== UNMEASURED && Boolean(after.uri);

  // In a browser, a screen that lies behind another measures zero.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setSize({ width: layout.width, height: layout.height });

  return (
    <View style={[styles.viewer, style]}>
      <View testID="viewer" onLayout={measure} style={styles.room}>
        {isShown ? (
          <Stage stage={stage} before={before} after={after} camera={camera} divider={divider} />
        ) : (
          <StageStandIn after={after} />
        )}
      </View>
      <ViewerToolbar
        mode={mode}
        onModeChange={setMode}
        camera={camera}
        canZoom={isShown}
        canCompare={!(isShown && before.hasFailed)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  room: { flex: 1 },
});

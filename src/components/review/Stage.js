import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { color, radius } from '../../constants/tokens';
import { Curtain } from './Curtain';
import { Divider } from './Divider';
import { onKeys } from './onKeys';
import { Pane } from './Pane';
import { PaneTag, ZoomTag } from './StageTags';
import { useStageGestures } from './useStageGestures';
import { useWheelZoom } from './useWheelZoom';

const LOOK_ACTIONS = [
  { name: 'lookLeft', label: 'Look left' },
  { name: 'lookRight', label: 'Look right' },
  { name: 'lookUp', label: 'Look up' },
  { name: 'lookDown', label: 'Look down' },
];

/** The result and, if it could be loaded, the photo, with all that moves them. */
export function Stage({ stage, before, after, camera: { view, moves, steps }, divider }) {
  const stageRef = useAnimatedRef();
  const hasDivider = Boolean(before.uri) && !stage.isSideBySide;
  const gestures = useStageGestures({ stage, stageRef, camera: moves, divider: divider.moves, hasDivider });
  useWheelZoom({ stage, stageRef, camera: moves });
  const keys = onKeys({
    '+': steps.zoomIn,
    '=': steps.zoomIn,
    '-': steps.zoomOut,
    0: steps.fit,
    ArrowLeft: steps.lookLeft,
    ArrowRight: steps.lookRight,
    ArrowUp: steps.lookUp,
    ArrowDown: steps.lookDown,
  });
  const { x: left, y: top } = stage.resultPaneAt;

  return (
    <GestureDetector gesture={gestures}>
      <Animated.View ref={stageRef} testID="stage" collapsable={false} onKeyDown={keys} style={styles.stage}>
        <View aria-hidden style={styles.pictures}>
          <Pane stage={stage} view={view} picture={after} rect={stage.fit} style={{ left, top }}>
            <PaneTag label={after.label} side="right" />
          </Pane>
          {before.uri && (
            <Curtain stage={stage} share={divider.shownShare}>
              <Pane stage={stage} view={view} picture={before} rect={stage.photo}>
                <PaneTag label={before.label} side="left" />
              </Pane>
            </Curtain>
          )}
          {!before.uri && !before.hasFailed && <PaneTag label="Loading photo…" side="left" />}
          <ZoomTag view={view} />
        </View>
        <View
          accessible
          role="img"
          aria-label={`The ${after.label} result${before.uri ? ', with your photo' : ''}`}
          accessibilityActions={LOOK_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => steps[nativeEvent.actionName]()}
          tabIndex={0}
          style={styles.focusArea}
        />
        {hasDivider && <Divider width={stage.pane.width} divider={divider} />}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // On a phone set to a right-to-left language, `left` would otherwise mean right.
  stage: { flex: 1, ...Platform.select({ native: { direction: 'ltr' } }) },
  pictures: { flex: 1, overflow: 'hidden', borderRadius: radius.card, pointerEvents: 'none' },
  focusArea: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
  },
});

// Each edge of the box is also a slider, for arrow keys and screen readers.
import { StyleSheet, View } from 'react-native';
import { color, radius, shadow, size as sizes } from '../../constants/tokens';
import { dragBox, gripOn } from '../../utils/productBox';

const STEP = 0.02;
const STEPS_BY_KEY = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const STEPS_BY_ACTION = { decrement: -1, increment: 1 };
const ACTIONS = Object.keys(STEPS_BY_ACTION).map((name) => ({ name }));

const EDGES = [
  { label: 'Left edge', across: 'start', left: '0%', top: '50%', placeIn: ({ x }) => x },
  { label: 'Top edge', down: 'start', left: '50%', top: '0%', placeIn: ({ y }) => y },
  { label: 'Right edge', across: 'end', left: '100%', top: '50%', placeIn: ({ x, width }) => x + width },
  { label: 'Bottom edge', down: 'end', left: '50%', top: '100%', placeIn: ({ y, height }) => y + height },
];

function EdgeHandle({ edge, box, size, onChange }) {
  const percent = Math.round(edge.placeIn(box) * 100);
  const move = (steps) =>
    onChange(
      dragBox(gripOn(box, edge), { x: steps * STEP * size.width, y: steps * STEP * size.height }, size),
    );

  function moveByKey(event) {
    if (!STEPS_BY_KEY[event.key]) return;
    event.preventDefault();
    move(STEPS_BY_KEY[event.key]);
  }

  return (
    <View
      accessible
      // iOS makes an element adjustable for this name only, not for role="slider".
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={edge.label}
      aria-orientation={edge.across ? 'horizontal' : 'vertical'}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={`${percent}% from the ${edge.across ? 'left' : 'top'}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => move(STEPS_BY_ACTION[nativeEvent.actionName])}
      onKeyDown={moveByKey}
      style={[styles.target, { left: edge.left, top: edge.top }]}
    >
      <View style={[styles.bar, edge.across ? styles.upright : styles.level]} />
    </View>
  );
}

export function EdgeHandles(props) {
  return EDGES.map((edge) => <EdgeHandle key={edge.label} edge={edge} {...props} />);
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    margin: -sizes.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  bar: { borderRadius: radius.round, backgroundColor: color.page, boxShadow: shadow.raised },
  upright: { width: 5, height: 20 },
  level: { width: 20, height: 5 },
});

import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Tappable } from '../components/ui/Tappable';
import { Text } from '../components/ui/Text';
import { color, radius, size, space } from '../constants/tokens';

const TAB_ICONS = { Studio: 'plinth', History: 'clock', Account: 'person' };

export function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isActive = index === state.index;
        const ink = isActive ? 'primary' : 'text';
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {isActive && <View style={styles.marker} />}
            <Icon name={TAB_ICONS[name]} size={26} weight={1.5} color={color[ink]} />
            <Text variant="tab" ink={ink} maxFontSizeMultiplier={1.4}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: color.border,
    backgroundColor: color.surface,
  },
  tab: {
    flex: 1,
    minHeight: size.bar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingTop: space.xs,
  },
  marker: {
    position: 'absolute',
    top: -1,
    width: 28,
    height: 3,
    borderRadius: radius.round,
    backgroundColor: color.primary,
  },
});

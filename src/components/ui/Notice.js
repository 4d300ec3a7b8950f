import { StyleSheet, View } from 'react-native';
import { radius, space, TONES } from '../../constants/tokens';
import { Announced } from './Announced';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_ICONS = {
  neutral: 'info',
  info: 'info',
  success: 'passed',
  warning: 'warning',
  danger: 'warning',
};

/** A tinted message. Its children are buttons. */
export function Notice({ tone = 'info', icon = TONE_ICONS[tone], title, message, children, style }) {
  const { ink, wash } = TONES[tone];
  return (
    <Announced
      message={[title, message].filter(Boolean).join('. ')}
      urgent={tone === 'danger'}
      style={[styles.notice, { backgroundColor: wash }, style]}
    >
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        {title && (
          <Text variant="headline" style={{ color: ink }}>
            {title}
          </Text>
        )}
        {message && <Text style={{ color: ink }}>{message}</Text>}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </Announced>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.card },
  words: { flex: 1, gap: space.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { color, space, type } from '../../constants/tokens';
import { ChoiceCard } from '../ui/ChoiceCard';
import { Placeholder } from '../ui/Placeholder';
import { Text } from '../ui/Text';

const NARROW_PHONE = 360;

export function OfferCard({ product: { name, credits, period }, price, chosen, ...props }) {
  const isNarrow = useWindowDimensions().width < NARROW_PHONE;
  const [ink, mutedInk] = chosen ? ['text', 'textMuted'] : ['onDark', 'onDarkMuted'];
  return (
    <ChoiceCard chosen={chosen} style={[styles.card, chosen && styles.chosen]} {...props}>
      {period && (
        <Text variant="section" ink={chosen ? 'primary' : ink}>
          {name}
        </Text>
      )}
      <Text variant="hero" ink={ink} maxFontSizeMultiplier={1} style={isNarrow && styles.smallerNumber}>
        {credits}
      </Text>
      <Text ink={mutedInk} centered>
        {period ? `credits a ${period}` : 'credits'}
      </Text>
      <View style={[styles.rule, chosen && styles.ruleOnLight]} />
      {price ? (
        <Text variant="headline" ink={ink} centered>
          {price}
        </Text>
      ) : (
        <Placeholder style={styles.missingPrice} />
      )}
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.lg,
    borderColor: color.glassBorder,
    backgroundColor: color.glass,
  },
  chosen: { backgroundColor: color.page },
  smallerNumber: { fontSize: 38, lineHeight: 44 },
  rule: { alignSelf: 'stretch', height: 1, margin: space.md, backgroundColor: color.glassBorder },
  ruleOnLight: { backgroundColor: color.border },
  missingPrice: { width: 52, height: type.headline.lineHeight },
});

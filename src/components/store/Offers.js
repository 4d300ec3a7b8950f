import { StyleSheet, View } from 'react-native';
import { PRODUCTS } from '../../../supabase/functions/_shared/catalog.js';
import { color, space } from '../../constants/tokens';
import { offersOfKind, priceLine } from '../../utils/offers';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { OfferCard } from './OfferCard';

const KINDS = { pack: 'Packs', subscription: 'Plans' };

const ONE_EACH = 'One credit per image, refunded if it fails';
const BENEFITS = {
  pack: ['No watermark, on earlier results too', ONE_EACH, 'Credits never expire'],
  subscription: ['No watermark while you subscribe', ONE_EACH, 'Unused credits carry over'],
};

export function Offers({ prices, chosenId, disabled, onChoose }) {
  const { kind } = PRODUCTS[chosenId];
  const kindsOnSale = Object.entries(KINDS).filter(([each]) => offersOfKind(each, prices).length > 0);

  return (
    <View style={styles.offers}>
      <Toggle
        onDark
        label="Kind of offer"
        options={Object.fromEntries(kindsOnSale)}
        value={kind}
        onChange={(next) => onChoose(offersOfKind(next, prices)[0])}
        style={styles.toggle}
      />
      <View role="radiogroup" aria-label={KINDS[kind]} style={styles.cards}>
        {offersOfKind(kind, prices).map((id) => (
          <OfferCard
            key={id}
            testID={id}
            product={PRODUCTS[id]}
            price={prices && priceLine(id, prices)}
            chosen={id === chosenId}
            disabled={disabled}
            onPress={() => onChoose(id)}
          />
        ))}
      </View>
      <View style={styles.benefits}>
        {BENEFITS[kind].map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="passed" color={color.tint} />
            <Text ink="onDark" style={styles.words}>
              {benefit}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { gap: space.gutter },
  toggle: { marginHorizontal: space.section },
  cards: { flexDirection: 'row', gap: space.md },
  benefits: { gap: space.md },
  benefit: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});

// Stands where the App Store's or Google Play's own sheet would.
import { create } from 'zustand';
import { Button } from '../../../src/components/ui/Button';
import { Group } from '../../../src/components/ui/Group';
import { Row } from '../../../src/components/ui/Row';
import { Section } from '../../../src/components/ui/Section';
import { Sheet } from '../../../src/components/ui/Sheet';
import { Text } from '../../../src/components/ui/Text';
import { PRODUCTS } from '../../../supabase/functions/_shared/catalog.js';

const useSheet = create(() => ({ visible: false, question: null, resolve: null }));

/** Resolves to the `answer` of `main` or of one of `others`, or to null if the sheet is closed. */
export const askInSheet = (question) =>
  new Promise((resolve) => useSheet.setState({ visible: true, question, resolve }));

export function FakeStoreSheet() {
  const { visible, question, resolve } = useSheet();
  if (!question) return null;

  const { productId, price, main, others } = question;
  const { name, credits, period } = PRODUCTS[productId];
  const answerWith = (answer) => () => {
    useSheet.setState({ visible: false });
    resolve(answer);
  };

  return (
    <Sheet visible={visible} title="Test store" onClose={answerWith(null)}>
      <Group>
        <Row
          icon="plinth"
          title={`Plinth · ${name}`}
          detail={period ? `${credits} credits, renews every ${period}` : 'One-time purchase'}
          trailing={<Text variant="title">{price}</Text>}
        />
      </Group>
      <Button large label={main.label} onPress={answerWith(main.answer)} />
      <Text variant="caption" ink="textMuted" centered>
        For development. No money is charged.
      </Text>
      <Section label="Other outcomes">
        <Group>
          {others.map(({ answer, ...row }) => (
            <Row key={answer} tone="neutral" {...row} onPress={answerWith(answer)} />
          ))}
        </Group>
      </Section>
    </Sheet>
  );
}

import { space } from '../constants/tokens';
import { useIsPurchaser } from '../stores/account';
import { Group } from './ui/Group';
import { Row } from './ui/Row';
import { Section } from './ui/Section';

const FRAMING = {
  marketplace: {
    title: 'A square image of each',
    detail: 'Centered and filling the frame, with a pure white border',
  },
  catalog: { title: 'A portrait image of each', detail: 'Square for a wide product, with room around it' },
};

export function WhatYouGet({ goal }) {
  const isPurchaser = useIsPurchaser();
  return (
    <Section label="What you get" style={{ marginTop: space.lg }}>
      <Group>
        <Row icon="picture" {...FRAMING[goal]} />
        {!isPurchaser && (
          <Row
            icon="lock"
            title="Watermarked previews"
            detail="Any purchase removes the mark, from these too"
          />
        )}
      </Group>
    </Section>
  );
}

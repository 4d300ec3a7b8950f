import { GOALS } from '../../supabase/functions/_shared/catalog.js';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { DraftSummary } from '../components/DraftSummary';
import { PictureGrid } from '../components/PictureGrid';
import { Group } from '../components/ui/Group';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { BACKGROUND_SAMPLES } from '../constants/samplePictures';
import { space } from '../constants/tokens';
import { chooseGoal, useDraft } from '../stores/draft';

const CHOICES = [
  { id: 'marketplace', ...GOALS.marketplace, picture: BACKGROUND_SAMPLES.soft_shadow },
  { id: 'catalog', ...GOALS.catalog, picture: BACKGROUND_SAMPLES.lifestyle },
];

export function GoalScreen({ navigation }) {
  const goal = useDraft((draft) => draft.goal);

  function choose(id) {
    chooseGoal(id);
    navigation.navigate('Backgrounds');
  }

  return (
    <Screen title="Goal">
      <ConnectionBanner />
      <DraftSummary
        title="Where will this image go?"
        detail="The goal sets the backgrounds and the framing."
      />
      <PictureGrid label="Goal" choices={CHOICES} chosenIds={[goal]} onChoose={choose} />
      <Section label="Either way" style={{ marginTop: space.lg }}>
        <Group>
          <Row
            icon="shield"
            title="Only the background changes"
            detail="Your product is moved and scaled, never repainted"
          />
          <Row
            icon="search"
            title="You inspect it first"
            detail="Compare each result with your photo, up close"
          />
          <Row icon="credit" title="A failed result costs nothing" detail="Its credit comes back by itself" />
        </Group>
      </Section>
    </Screen>
  );
}

import { GOALS } from '../../supabase/functions/_shared/catalog.js';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { DraftSummary } from '../components/DraftSummary';
import { PictureGrid } from '../components/PictureGrid';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { BACKGROUND_SAMPLES } from '../constants/samplePictures';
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
      <Notice
        tone="neutral"
        icon="shield"
        message="Only the background changes. Your product is moved and scaled, never repainted."
      />
    </Screen>
  );
}

import { useState } from 'react';
import {
  BACKGROUNDS,
  costOf,
  CREDITS_PER_BACKGROUND,
  GOALS,
} from '../../supabase/functions/_shared/catalog.js';
import { BlockerLine } from '../components/BlockerLine';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { DraftSummary } from '../components/DraftSummary';
import { GenerateBar } from '../components/GenerateBar';
import { PictureGrid } from '../components/PictureGrid';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { useAction } from '../components/ui/useAction';
import { WhatYouGet } from '../components/WhatYouGet';
import { BACKGROUND_SAMPLES } from '../constants/samplePictures';
import { useBalance } from '../stores/account';
import { useLink } from '../stores/connection';
import { toggleBackground, useDraft } from '../stores/draft';
import { submitDraft, useSubmission } from '../stores/submission';
import { spendBlocker } from '../utils/spendBlocker';
import { stackWithTask } from '../utils/stackWithTask';
import { counted } from '../utils/wording';

export function BackgroundsScreen({ navigation }) {
  // Kept, since the draft is cleared while this screen still slides away.
  const [goalId] = useState(() => useDraft.getState().goal);
  const goal = GOALS[goalId];
  const backgrounds = useDraft((draft) => draft.backgrounds);
  const isSending = useSubmission(({ submission }) => submission !== null);
  const balance = useBalance();
  const link = useLink();
  const [hitLimit, setHitLimit] = useState(false);
  const generate = useAction(async () => navigation.reset(stackWithTask(await submitDraft())));

  const cost = costOf(backgrounds);
  const blocker = generate.isBusy ? null : spendBlocker({ link, balance, cost, isSending });
  const choices = goal.backgrounds.map((id) => ({ id, ...BACKGROUNDS[id], picture: BACKGROUND_SAMPLES[id] }));

  const footer = (
    <>
      {hitLimit && (
        <Notice
          tone="warning"
          title={`Up to ${goal.maxBackgrounds}`}
          message="Unselect one to choose another."
        />
      )}
      {generate.error && <Notice tone="danger" message={generate.error.message} />}
      {blocker && <BlockerLine blocker={blocker} />}
      <GenerateBar
        count={backgrounds.length}
        limit={goal.maxBackgrounds}
        cost={cost}
        balance={balance}
        disabled={blocker !== null}
        busy={generate.isBusy}
        onPress={generate.run}
      />
    </>
  );

  return (
    <Screen title="Backgrounds" footer={footer}>
      <ConnectionBanner />
      <DraftSummary
        title={goal.name}
        detail={`${counted(CREDITS_PER_BACKGROUND, 'credit')} each, refunded if it fails.`}
      />
      <PictureGrid
        multiple
        label="Backgrounds"
        choices={choices}
        chosenIds={backgrounds}
        onChoose={(id) => setHitLimit(!toggleBackground(id))}
      />
      <WhatYouGet goal={goalId} />
    </Screen>
  );
}

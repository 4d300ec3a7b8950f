import { CHECKLIST_ITEMS } from '../../../supabase/functions/_shared/catalog.js';
import { CHECKLIST_WORDING } from '../../constants/reviewWording';
import { space } from '../../constants/tokens';
import { toggleChecklistItem } from '../../stores/results';
import { Checkbox } from '../ui/Checkbox';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function Checklist({ result }) {
  return (
    <Section label="Your checklist" style={{ gap: space.sm }}>
      <Text variant="caption" ink="textMuted">
        Pinch to zoom. Press and hold to see your photo.
      </Text>
      {CHECKLIST_ITEMS.map((item) => (
        <Checkbox
          key={item}
          {...CHECKLIST_WORDING[item]}
          checked={Boolean(result.checklist?.[item])}
          onToggle={() => toggleChecklistItem(result, item)}
        />
      ))}
    </Section>
  );
}

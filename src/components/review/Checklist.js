import { CHECKLIST_ITEMS } from '../../../supabase/functions/_shared/catalog.js';
import { CHECKLIST_WORDING } from '../../constants/reviewWording';
import { space } from '../../constants/tokens';
import { toggleChecklistItem } from '../../stores/results';
import { Checkbox } from '../ui/Checkbox';
import { Section } from '../ui/Section';

export function Checklist({ result }) {
  return (
    <Section label="Your checklist" style={{ gap: space.sm }}>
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

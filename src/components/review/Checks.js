import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { goalOf } from '../../../supabase/functions/_shared/catalog.js';
import { CHECKS_TITLES, PROMPTS } from '../../constants/reviewWording';
import { color, space, TONES } from '../../constants/tokens';
import { describeChecks } from '../../utils/describeChecks';
import { counted } from '../../utils/wording';
import { Group } from '../ui/Group';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const KINDS = {
  warning: { spoken: 'Warning', icon: 'warning', ...TONES.warning },
  passed: { spoken: 'Passed', icon: 'passed', ink: color.success },
  prompt: { spoken: 'Look at', icon: 'search', ink: color.textOnWash },
};

function Finding({ kind, title, detail }) {
  const { spoken, icon, ink, wash } = KINDS[kind];
  return (
    <View
      accessible
      role="group"
      aria-label={`${spoken}: ${title}. ${detail}`}
      style={[styles.finding, { backgroundColor: wash }]}
    >
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        <Text variant="headline" ink={wash ? 'warning' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" ink={wash ? 'warning' : 'textMuted'}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

/** Warnings stay in sight. The checks that passed and the places to look unfold below them. */
export function Checks({ result: { checks, background } }) {
  const [isOpen, setIsOpen] = useState(false);
  const { warnings, passed } = describeChecks(checks);
  const prompts = PROMPTS[background];
  const list = (kind, findings) =>
    findings.map((finding) => <Finding key={finding.title} kind={kind} {...finding} />);

  return (
    <Group>
      {list('warning', warnings)}
      <Row
        title={CHECKS_TITLES[goalOf(background)]}
        detail={`${passed.length} of ${passed.length + warnings.length} passed · ${counted(prompts.length, 'place')} to look`}
        trailing={<Icon name={isOpen ? 'up' : 'down'} size={16} color={color.primary} />}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && list('passed', passed)}
      {isOpen && list('prompt', prompts)}
    </Group>
  );
}

const styles = StyleSheet.create({
  finding: { flexDirection: 'row', gap: space.md, padding: space.md },
  words: { flex: 1, gap: space.xxs },
});

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { CREDITS_PER_BACKGROUND } from '../../../supabase/functions/_shared/catalog.js';
import { space } from '../../constants/tokens';
import { useBalance } from '../../stores/account';
import { useLink } from '../../stores/connection';
import { spendBlocker } from '../../utils/spendBlocker';
import { canRetry } from '../../utils/taskState';
import { counted } from '../../utils/wording';
import { AiNotice } from '../AiNotice';
import { BlockerLine } from '../BlockerLine';
import { StartAgainButton } from '../StartAgainButton';
import { TaskRow } from '../TaskRow';
import { Notice } from '../ui/Notice';
import { ResultCard } from './ResultCard';

const describeCredits = ({ creditsCharged, creditsRefunded }) =>
  `${counted(creditsCharged, 'credit')} charged${creditsRefunded > 0 ? `, ${creditsRefunded} refunded` : ''}`;

export function AcceptedTask({ task }) {
  const navigation = useNavigation();
  const balance = useBalance();
  const blocker = spendBlocker({ link: useLink(), balance, cost: CREDITS_PER_BACKGROUND });
  const hasFailure = task.results.some(canRetry);
  const hasRejection = task.results.some(({ status }) => status === 'rejected');

  return (
    <View style={{ gap: space.md }}>
      <TaskRow task={task} style={{ padding: 0 }} />
      <Notice
        icon="credit"
        title={describeCredits(task)}
        message={`Balance: ${counted(balance, 'credit')}`}
      />
      {hasFailure && blocker?.needsCredits && <BlockerLine blocker={blocker} />}
      {task.results.map((result) => (
        <ResultCard
          key={`${result.id}/${result.attempt}`}
          result={result}
          canSpend={!blocker}
          onOpen={() => navigation.navigate('Review', { taskId: task.id, resultId: result.id })}
        />
      ))}
      {(hasFailure || hasRejection) && <StartAgainButton task={task} />}
      <AiNotice />
    </View>
  );
}

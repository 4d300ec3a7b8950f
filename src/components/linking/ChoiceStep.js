import { useState } from 'react';
import { View } from 'react-native';
import { space } from '../../constants/tokens';
import { describeEntitlement } from '../../utils/describeEntitlement';
import { describeLeftBehind } from '../../utils/describeLeftBehind';
import { counted } from '../../utils/wording';
import { Button } from '../ui/Button';
import { ChoiceCard } from '../ui/ChoiceCard';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';

function AccountChoice({ account, icon, title, ...props }) {
  const holdings = `${counted(account.creditBalance, 'credit')} · ${describeEntitlement(account).title}`;
  return (
    <ChoiceCard {...props}>
      <Row icon={icon} title={title} detail={`${account.email ?? 'No e-mail linked'}\n${holdings}`} />
    </ChoiceCard>
  );
}

/** Asks whether the device keeps its `own` account or joins the `other`. */
export function ChoiceStep({ own, other, onStay, onJoin }) {
  const [joins, setJoins] = useState(true);
  const keep = useAction(joins ? onJoin : onStay);
  const notice = keep.error
    ? { tone: 'danger', message: keep.error.message }
    : describeLeftBehind(joins ? own : other);

  const footer = (
    <>
      <Notice {...notice} />
      <Button label={joins ? 'Switch account' : 'Keep this account'} busy={keep.isBusy} onPress={keep.run} />
    </>
  );

  return (
    <Screen title="Which account?" footer={footer}>
      <Text ink="textMuted">
        This address already has an account. Choose the one to keep on this device. Balances are not merged.
      </Text>
      <View role="radiogroup" aria-label="Account to keep" style={{ gap: space.md }}>
        <AccountChoice
          account={other}
          icon="mail"
          title="The other account"
          chosen={joins}
          onPress={() => setJoins(true)}
        />
        <AccountChoice
          account={own}
          icon="person"
          title="This device’s account"
          chosen={!joins}
          onPress={() => setJoins(false)}
        />
      </View>
    </Screen>
  );
}

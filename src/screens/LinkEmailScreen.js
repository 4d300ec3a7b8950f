import { useState } from 'react';
import { AddressStep } from '../components/linking/AddressStep';
import { ChoiceStep } from '../components/linking/ChoiceStep';
import { CodeStep } from '../components/linking/CodeStep';
import { Button } from '../components/ui/Button';
import { Message } from '../components/ui/Message';
import { Screen } from '../components/ui/Screen';
import { useAccount } from '../stores/account';
import { useConnection } from '../stores/connection';
import { confirmLink, confirmSignIn, endLinking, joinAccount, useLinking } from '../stores/linking';

const TITLES = { link: 'Link e-mail', signIn: 'Sign in' };

const ENDINGS = {
  linked: {
    title: 'E-mail linked',
    detail: 'On another device, choose Link e-mail and enter the same address.',
  },
  joined: { title: 'Signed in', detail: 'This device now has that account’s credits and History.' },
  stayed: { title: 'Nothing changed', detail: 'This device keeps its own account.' },
};

export function LinkEmailScreen({ navigation, route }) {
  const { purpose } = route.params;
  const title = TITLES[purpose];
  const { account } = useAccount();
  const { sent } = useLinking();
  const isSignedOut = useConnection(({ session }) => session === 'signedOut');
  const [choice, setChoice] = useState(null);
  const [reached, setReached] = useState(null);

  function end(ending) {
    setReached(ending);
    return endLinking();
  }

  async function join(visit) {
    await joinAccount(visit);
    await end('joined');
  }

  async function submitCode(code) {
    if (sent.purpose === 'link') return confirmLink(code).then(() => end('linked'));
    const visit = await confirmSignIn(code);
    if (isSignedOut || !account) return join(visit);
    if (visit.account.id === account.id) return end('stayed');
    setChoice({ own: account, visit });
    await endLinking();
  }

  // The server's word counts too, for a link whose reply was lost.
  const ending = reached ?? (sent?.purpose === 'link' && purpose === 'link' && account?.email && 'linked');
  if (ending) {
    return (
      <Screen
        title={title}
        footer={<Button label="Done" onPress={() => end(ending).then(navigation.goBack)} />}
      >
        <Message icon="passed" {...ENDINGS[ending]} />
      </Screen>
    );
  }
  if (choice) {
    const { own, visit } = choice;
    return (
      <ChoiceStep own={own} other={visit.account} onStay={() => end('stayed')} onJoin={() => join(visit)} />
    );
  }
  // A code for linking is of no use to a seller who came to sign in.
  if (sent && (purpose === 'link' || sent.purpose === 'signIn')) {
    return <CodeStep title={title} sent={sent} onCode={submitCode} />;
  }
  return <AddressStep title={title} purpose={purpose} />;
}

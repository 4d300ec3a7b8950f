import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AccountNotice } from '../components/account/AccountNotice';
import { AccountRows } from '../components/account/AccountRows';
import { BalanceCard } from '../components/account/BalanceCard';
import { Button } from '../components/ui/Button';
import { Dialog } from '../components/ui/Dialog';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { useAccount } from '../stores/account';
import { useLink } from '../stores/connection';
import { deleteAccount, startNewAccount } from '../stores/deletion';

export function AccountScreen() {
  const { account } = useAccount();
  const isSignedIn = useLink() !== 'signedOut';
  const [question, setQuestion] = useState(null);
  const [wasDeleted, setWasDeleted] = useState(false);
  useFocusEffect(useCallback(() => () => setWasDeleted(false), []));

  const ask = (name) => () => setQuestion(name);

  return (
    <>
      {/* A new key scrolls back to the top, where the notice is. */}
      <Screen key={wasDeleted} title="Account" isTab>
        {wasDeleted && (
          <Notice
            tone="success"
            title="Account deleted"
            message="This device now has a new, empty account."
          />
        )}
        <AccountNotice
          isDeleting={question === 'delete'}
          onDelete={ask('delete')}
          onStartOver={ask('startOver')}
        />
        {isSignedIn && <BalanceCard />}
        <AccountRows account={isSignedIn ? account : null} />
        {isSignedIn && account && (
          <Button variant="destructive" icon="trash" label="Delete account" onPress={ask('delete')} />
        )}
      </Screen>

      <Dialog
        destructive
        visible={question === 'delete'}
        title="Delete your account?"
        message="Your photos, results, credits, ledger and linked e-mail are removed from Plinth and from this device. This can’t be undone."
        confirmLabel="Delete everything"
        onConfirm={() => deleteAccount().then(() => setWasDeleted(true))}
        onClose={ask(null)}
      >
        <Notice
          tone="warning"
          message="This doesn’t cancel a subscription. Cancel it in the App Store or Google Play, or you’ll keep being charged."
        />
      </Dialog>
      <Dialog
        destructive
        visible={question === 'startOver'}
        title="Start a new account?"
        message="The old account’s History and images are removed from this device, and its credits don’t come along."
        confirmLabel="Start over"
        onConfirm={startNewAccount}
        onClose={ask(null)}
      />
    </>
  );
}

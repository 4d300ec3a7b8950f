import { useNavigation } from '@react-navigation/native';
import { ERROR_WORDING } from '../constants/errorWording';
import { useLink } from '../stores/connection';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';

const BANNERS = {
  offline: { title: 'Offline', message: 'You can still review and export results saved on this device.' },
  retrying: { title: 'Can’t reach Plinth', message: 'Trying again. Your credits and results are safe.' },
  signedOut: { title: 'Signed out', message: ERROR_WORDING.signed_out, icon: 'person' },
};

export function ConnectionBanner({ style }) {
  const navigation = useNavigation();
  const link = useLink();
  if (!BANNERS[link]) return null;

  const openAccount = () => navigation.navigate('Tabs', { screen: 'Account' }, { pop: true });
  return (
    <Notice tone="warning" icon="offline" style={style} {...BANNERS[link]}>
      {link === 'signedOut' && <Button variant="outline" label="Open Account" onPress={openAccount} />}
    </Notice>
  );
}

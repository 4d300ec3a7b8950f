// The device's side of store billing. No store is connected yet; docs/billing.md says what each method must do.
import { Linking, Platform } from 'react-native';
import { AppError } from '../utils/appError';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

async function unavailable() {
  throw new AppError('billing_unavailable', {
    message: 'Purchases are unavailable in this version of Plinth. The credits you have still work.',
  });
}

export const billing = {
  getProducts: unavailable,
  purchase: unavailable,
  restore: unavailable,
  currentEntitlements: async () => [],
  manageSubscription: () => Linking.openURL(SUBSCRIPTIONS_URL),
};

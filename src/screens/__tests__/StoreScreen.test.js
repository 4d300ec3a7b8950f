// The Store on the release's own billing adapter, and on the ways in which a real store can answer.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { billing } from '../../services/billing';
import { setAccount } from '../../stores/account';
import { useConnection } from '../../stores/connection';
import { StoreScreen } from '../StoreScreen';

const Stack = createNativeStackNavigator();
const button = (name) => screen.getByRole('button', { name });

function openStore(session = 'ready') {
  setAccount({ id: 'seller', creditBalance: 3, entitlement: 'none', periodEnd: null });
  useConnection.setState({ session });
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Store" component={StoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

const sellOnlyMonthly = () =>
  jest.spyOn(billing, 'getProducts').mockResolvedValue([{ productId: 'plinth_monthly', price: '10,99 €' }]);

const RELEASE_ADAPTER = { ...billing };
afterEach(() => Object.assign(billing, RELEASE_ADAPTER));

test('a release says that purchases are unavailable, and offers none', async () => {
  openStore();
  expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.getByText('3 credits left')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Buy|Subscribe/ })).toBeNull();
  expect(button('Restore')).toBeDisabled();
});

test('prices that fail to load can be tried again, and only what the store sells is shown', async () => {
  sellOnlyMonthly().mockRejectedValueOnce(new Error('Service disconnected'));
  openStore();
  expect(button('Buy 25 credits')).toBeDisabled();
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(/Monthly renews automatically at 10,99 € a month/)).toBeOnTheScreen();
  expect(button('Subscribe · 10,99 € a month')).toBeEnabled();
  expect(screen.queryByText(/Packs|Weekly/)).toBeNull();
});

test('a purchase names its account to the store, and one that awaits approval says so', async () => {
  sellOnlyMonthly();
  jest.spyOn(billing, 'purchase').mockResolvedValue({ status: 'pending' });
  openStore();
  fireEvent.press(await screen.findByRole('button', { name: /Subscribe/ }));

  expect(await screen.findByText('Waiting for the payment')).toBeOnTheScreen();
  expect(billing.purchase).toHaveBeenCalledWith('plinth_monthly', { accountId: 'seller' });
});

test.each(['connecting', 'retrying', 'signedOut'])('nothing can be bought while %s', async (session) => {
  sellOnlyMonthly();
  openStore(session);
  expect(await screen.findByRole('button', { name: /Subscribe/ })).toBeDisabled();
  expect(button('Restore')).toBeDisabled();
});

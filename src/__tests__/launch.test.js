import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import NetInfo from '@react-native-community/netinfo';
import { App } from '../../App';
import { SETTINGS } from '../constants/settings';

test('without settings, the app names them', async () => {
  Object.assign(SETTINGS, { supabaseUrl: undefined, supabaseAnonKey: undefined });
  await renderAsync(<App />);
  expect(await screen.findByText('EXPO_PUBLIC_SUPABASE_URL is not set.')).toBeOnTheScreen();
  expect(screen.getByText('EXPO_PUBLIC_SUPABASE_ANON_KEY is not set.')).toBeOnTheScreen();
});

test('a crash shows a way back', async () => {
  Object.assign(SETTINGS, { supabaseUrl: 'http://127.0.0.1', supabaseAnonKey: 'unused' });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  NetInfo.addEventListener
    .mockImplementationOnce(() => {
      throw new Error('A native module failed.');
    })
    .mockImplementation((listener) => {
      listener({ isConnected: false });
      return () => {};
    });

  await renderAsync(<App />);
  await userEvent.press(await screen.findByRole('button', { name: 'Reopen Plinth' }, { timeout: 30_000 }));
  expect(await screen.findByRole('button', { name: 'Gallery' }, { timeout: 30_000 })).toBeOnTheScreen();
});

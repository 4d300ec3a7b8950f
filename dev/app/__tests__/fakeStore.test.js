// The development app on its native files, against the test backend.
import '../../jest/realNetwork';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../App';

jest.mock('../../../src/services/billing', () => require('../billing'));

const PATIENCE = { timeout: 40_000 };
const see = (text) => screen.findByText(text, {}, PATIENCE);
const tap = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }, PATIENCE));

test('a phone buys a pack from the fake store, and Account shows it', async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await renderAsync(<App />);
  fireEvent.press(await see('Account'));
  await tap('Get credits');
  await tap(/^Buy 25 credits/);
  await tap(/^Pay/);
  await see('25 credits added');

  await tap('Back');
  expect(await see('Credit pack')).toBeOnTheScreen();
  expect(screen.getByTestId('balance')).toHaveTextContent('28');
});

// The whole app on its native files, against the test backend.
import '../../dev/jest/realNetwork';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, renderAsync, screen, userEvent } from '@testing-library/react-native';
import sharp from 'sharp';
import { App } from '../../App';
import { launchCameraAsync, picked } from '../../dev/jest/imagePicker';
import { savedPhotos } from '../../dev/jest/mediaLibrary';
import { startSkia } from '../../dev/jest/skia';
import { drawPhoto } from '../../supabase/tests/support/photos';
import { secureStorage } from '../services/secureStorage';

configure({ asyncUtilTimeout: 40_000 });
beforeAll(async () => {
  // Real replies and timers arrive when they will, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await startSkia();
});

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name, disabled: false }));

test('a camera photo becomes a reviewed 4:5 image in Photos, with no secret in plain storage', async () => {
  await renderAsync(<App />);

  launchCameraAsync.mockResolvedValueOnce(picked(await drawPhoto()));
  await press('button', 'Camera');
  await press('checkbox', /^I own this photo/);
  await press('button', 'Continue');
  await press('radio', /^Marketplace main image/);
  await press('checkbox', /^White Studio/);
  await press('button', 'Generate');

  expect(await screen.findByText('1 credit charged')).toBeOnTheScreen();
  await press('button', 'Done');

  expect(await screen.findByRole('button', { name: 'Export' })).toBeDisabled();
  for (const box of screen.getAllByRole('checkbox')) await userEvent.press(box);
  await press('button', 'Export');
  await press('radio', /^4:5/);
  await press('button', /^Save to Photos/);
  await screen.findByText(/^Saved/);

  expect(await sharp(Buffer.from(savedPhotos[0].bytes)).metadata()).toMatchObject({
    width: 1600,
    height: 2000,
  });

  const { password } = JSON.parse(await secureStorage.getItem('plinth.credentials.v1'));
  const { refresh_token: refreshToken } = JSON.parse(await secureStorage.getItem('plinth.session'));
  const plainStorage = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(plainStorage).toContain('white_studio');
  for (const secret of [password, refreshToken]) expect(plainStorage).not.toContain(secret);
});

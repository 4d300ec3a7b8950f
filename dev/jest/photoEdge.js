// Stands in for what takes photos in and exports out. expo-file-system brings its own double.
jest.mock('@shopify/react-native-skia', () => require('./skia'));
jest.mock('expo-image-manipulator', () => require('./systemImages'));
jest.mock('expo-image-picker', () => require('./imagePicker'));
jest.mock('expo-media-library', () => require('./mediaLibrary'));
jest.mock('expo-sharing', () => require('./sharing'));
jest.mock('expo-image', () => {
  const expoImage = jest.requireActual('expo-image');
  expoImage.Image.loadAsync = (...args) => require('./systemImages').loadAsync(...args);
  expoImage.Image.clearDiskCache = jest.fn(async () => true);
  return expoImage;
});

// A flat folder of files. Only names are kept elsewhere, since iOS moves the folder with each update.
import { Directory, File, Paths } from 'expo-file-system';

function folder() {
  const directory = new Directory(Paths.cache, 'plinth-images-v1');
  directory.create({ idempotent: true });
  return directory;
}

const fileNamed = (name) => new File(folder(), name);

export async function writeFile(name, bytes) {
  const partial = fileNamed(`${name}.part`);
  partial.write(bytes);
  await partial.move(fileNamed(name), { overwrite: true });
}

export async function readFile(name) {
  const file = fileNamed(name);
  return file.exists ? file.bytes() : null;
}

export async function fileUri(name) {
  const file = fileNamed(name);
  return file.exists ? file.uri : null;
}

export async function removeFile(name) {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}

export const listFiles = async () =>
  folder()
    .list()
    .map((file) => ({ name: file.name, size: file.size, savedAt: file.lastModified }));

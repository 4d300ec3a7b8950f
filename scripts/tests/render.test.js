import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import sharp from 'sharp';
import { ROOT } from '../lib/run.js';
import { folderWith } from './folderWith.js';

const SAMPLE_PHOTO = join(ROOT, 'dev/samples/product.jpg');

const runRender = (...args) =>
  spawnSync('npm', ['run', '--silent', 'render', '--', ...args], { cwd: ROOT, encoding: 'utf8' });

async function readSize(path) {
  const { width, height } = await sharp(path).metadata();
  return { width, height };
}

describe('rendering an invalid file and then a photo', () => {
  const outputDirectory = folderWith({ after }, { 'invalid.jpg': 'not an image' });
  const getOutputPath = (fileName) => join(outputDirectory, fileName);
  let exitCode;

  before(() => {
    const photos = [getOutputPath('invalid.jpg'), SAMPLE_PHOTO];
    exitCode = runRender(...photos, '--backgrounds', 'white_studio', '--out', outputDirectory).status;
  });

  test('exits with code 1', () => assert.equal(exitCode, 1));

  test('reports bad_photo for the invalid file', () => {
    assert.equal(JSON.parse(readFileSync(getOutputPath('invalid.json'))).errorCode, 'bad_photo');
  });

  test('writes a mask with the size of the photo', async () => {
    assert.deepEqual(await readSize(getOutputPath('product.mask.png')), await readSize(SAMPLE_PHOTO));
  });

  test('writes the result', async () => {
    assert.deepEqual(await readSize(getOutputPath('product.white_studio.jpg')), {
      width: 2000,
      height: 2000,
    });
  });

  test('writes a contact sheet', () => assert.ok(existsSync(getOutputPath('contact-sheet.jpg'))));
});

test('an unknown background is rejected by name', () => {
  const { stderr } = runRender(SAMPLE_PHOTO, '--backgrounds', 'velvet', '--out', tmpdir());
  assert.match(stderr, /no background "velvet"/);
});

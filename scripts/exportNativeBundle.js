import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './runExpo.js';

export const PLATFORMS = ['android', 'ios'];

/**
 * Exports the production entry for `platform`. Returns the paths, relative to the repository, of
 * its `modules` and `assets`, and the `size` of its JavaScript in bytes.
 */
export async function exportNativeBundle(platform) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lapidarium-export-'));
  const readOutput = (name) => readFile(path.join(outputDirectory, name));
  const readJson = async (name) => JSON.parse(await readOutput(name));
  try {
    // The Hermes compiler in npm has no build for Linux on Arm.
    const options = ['--no-bytecode', '--source-maps', '--dump-assetmap'];
    await runExpo(['export', '--platform', platform, ...options, '--output-dir', outputDirectory]);

    const { bundle } = (await readJson('metadata.json')).fileMetadata[platform];
    const { sources } = await readJson(`${bundle}.map`);
    const assets = Object.values(await readJson('assetmap.json'));
    return {
      size: (await readOutput(bundle)).length,
      modules: sources.map((source) => source.replace(/^\//, '')),
      assets: assets.flatMap(({ files }) => files).map((file) => path.relative('.', file)),
    };
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from './runExpo.js';

const PLATFORMS = ['android', 'ios'];

/**
 * Exports the production entry for `platform`. Returns the paths, relative to the repository, of
 * its `modules` and `assets`, and the `size` of its JavaScript in bytes.
 */
async function exportNativeBundle(platform) {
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
      platform,
      size: (await readOutput(bundle)).length,
      modules: sources.map((source) => source.replace(/^\//, '')),
      assets: assets.flatMap(({ files }) => files).map((file) => path.relative('.', file)),
    };
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

export async function exportNativeBundles() {
  const bundles = [];
  for (const platform of PLATFORMS) bundles.push(await exportNativeBundle(platform));
  return bundles;
}

/** The directories of the packages that have a module in `bundles`. */
export function listPackageDirectories(bundles) {
  const directories = bundles
    .flatMap(({ modules }) => modules)
    .map((modulePath) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(modulePath)?.[0])
    .filter(Boolean);
  return [...new Set(directories)];
}

export const getPackageName = (directory) => directory.split('node_modules/').at(-1);

// Builds and runs the development app: node scripts/device.mjs android|ios [options of expo run]
import './build/install.mjs';

import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const [platform, ...options] = process.argv.slice(2);
const expo = (...args) =>
  spawnSync(process.execPath, ['node_modules/expo/bin/cli', ...args], { stdio: 'inherit' }).status ?? 1;

// Prebuild copies React Native into "dependencies", which holds only what an installed server needs.
const manifest = readFileSync('package.json');
const prebuilt = expo('prebuild', '--platform', platform, '--no-install');
writeFileSync('package.json', manifest);

process.exit(prebuilt || expo(`run:${platform}`, ...options));

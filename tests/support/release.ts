import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

const fixture = (name: string) => path.resolve('tests/fixtures/release-0.1.0', name);
const unpacked = (name: string) => brotliDecompressSync(readFileSync(fixture(name)));

/** What release 0.1.0 stored and promised. The README beside the files says how they were made. */
export const release = {
  backupFile: fixture('backup.gz'),
  facts: JSON.parse(String(unpacked('facts.json.br'))),
  openapi: JSON.parse(String(unpacked('openapi.json.br'))),
  unpackDataFolder: (folder: string) =>
    execFileSync('tar', ['-x', '--no-same-owner', '-C', folder], { input: unpacked('data-folder.tar.br') }),
};

import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { realpath, rm, symlink } from 'node:fs/promises';
import http from 'node:http';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { lock } from 'proper-lockfile';

import { errorCode, OperatorError } from '../operatorError';

const SOCKET = 'server.sock';

/**
 * The sole right to a data folder's embedded database. It is held by listening on a socket in the folder, which the
 * system closes when the process dies, so a killed server leaves no lock behind and a stalled one keeps it.
 */
export interface FolderClaim {
  /** Receives requests from other commands on this machine. */
  control: http.Server;
  release(): Promise<void>;
}

async function withSocketAddress<Result>(
  dataDir: string,
  work: (address: string) => Promise<Result>,
): Promise<Result> {
  const folder = await realpath(dataDir);
  if (process.platform === 'win32')
    return work(`\\\\.\\pipe\\${createHash('sha256').update(folder).digest('hex')}`);
  // A socket's path is limited to about 100 bytes, which a data folder's may exceed.
  const shortcut = path.join(tmpdir(), `club-${randomUUID().slice(0, 13)}`);
  await symlink(folder, shortcut);
  return work(path.join(shortcut, SOCKET)).finally(() => rm(shortcut));
}

/** A connection to the process that holds the folder, if there is one. */
export function connectToHolder(dataDir: string): Promise<net.Socket | undefined> {
  return withSocketAddress(dataDir, async (address) => {
    const socket = net.connect(address);
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      if (errorCode(error) === 'ENOENT' || errorCode(error) === 'ECONNREFUSED') return undefined;
      throw error;
    }
  });
}

export async function claimFolder(dataDir: string): Promise<FolderClaim> {
  const socketFile = path.join(dataDir, SOCKET);
  // Two processes that both find a dead socket must not both replace it.
  const endTurn = await lock(socketFile, {
    realpath: false,
    retries: { retries: 150, minTimeout: 100, factor: 1 },
  });
  try {
    const holder = await connectToHolder(dataDir);
    if (holder) {
      holder.destroy();
      throw new OperatorError(
        `DATA_DIR (${dataDir}) is already in use by another server. Stop that one first.`,
      );
    }
    await rm(socketFile, { force: true });
    const control = http.createServer();
    await withSocketAddress(dataDir, (address) => once(control.listen(address), 'listening'));
    return {
      control,
      async release() {
        await rm(socketFile, { force: true });
        control.close();
        control.closeAllConnections();
      },
    };
  } finally {
    await endTurn();
  }
}

// Builds what is stale, then runs the command in this same process, so that signals reach the server.
import './build/index.mjs';

// npm passes a stop signal only to the shell between us, which on Debian dies without passing it on.
if (process.env.npm_lifecycle_event) {
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 200).unref();
}

await import('../dist/server/main.cjs');

// Builds what is stale, then runs the command in this same process, so that signals reach the server.
import './build/index.mjs';

await import('../dist/server/main.cjs');

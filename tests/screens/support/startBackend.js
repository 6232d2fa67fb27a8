const { fork } = require('node:child_process');

// The embedded database cannot run inside Jest's sandbox, so the servers live in a process of their own.
module.exports = async () => {
  const backend = fork(require.resolve('./backend.ts'), { execArgv: ['--import', 'tsx'] });
  globalThis.backend = backend;
  process.env.BACKEND_CONTROL_URL = await new Promise((resolve, reject) => {
    backend.once('message', resolve);
    backend.once('exit', (code) => reject(new Error(`The test backend exited with ${code}`)));
  });
};

// Preloaded into a server: after SIGUSR2, writes to files fail as they do on a full disk.
const fs = require('node:fs');

const { writeSync } = fs;

process.on('SIGUSR2', () => {
  fs.writeSync = (descriptor, ...rest) => {
    if (fs.fstatSync(descriptor).isFile()) throw Object.assign(new Error('Disk full'), { code: 'ENOSPC' });
    return writeSync(descriptor, ...rest);
  };
  console.log('The disk is full.');
});

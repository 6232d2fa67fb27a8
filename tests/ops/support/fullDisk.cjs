// Preloaded into each thread of a server: once the file DISK_IS_FULL exists, writes fail as they do on a full disk.
const fs = require('node:fs');

const { writeSync } = fs;

fs.writeSync = (descriptor, ...rest) => {
  if (fs.existsSync(process.env.DISK_IS_FULL) && fs.fstatSync(descriptor).isFile())
    throw Object.assign(new Error('Disk full'), { code: 'ENOSPC' });
  return writeSync(descriptor, ...rest);
};

// Runs in a worker thread, which loads it without the TypeScript loader.
const { compareSync, hashSync } = require('bcryptjs');

/** @param {{ password: string, cost: number }} task */
exports.hash = ({ password, cost }) => hashSync(password, cost);

/** @param {{ password: string, hash: string }} task */
exports.compare = ({ password, hash }) => compareSync(password, hash);

module.exports = async () => globalThis.backend.disconnect();

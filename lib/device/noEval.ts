// zod would try `eval`. The web page's policy forbids that, and Hermes gains nothing by it.
// `z.config` would do the same, but would start zod here.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

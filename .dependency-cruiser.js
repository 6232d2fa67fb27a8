const { readdirSync } = require('node:fs');

const SHARED = ['lib/rules', 'types'];
const TEXTS = ['lib/i18n', ...SHARED];
const STATE = ['store', 'lib/device', 'lib/theme', ...TEXTS];
const HOOKS = ['lib/hooks', 'lib/client', ...STATE];

/** What each folder may import besides itself. A request goes screen, hook, client, route, feature. */
const MAY_IMPORT = {
  app: ['components', ...HOOKS],
  components: HOOKS,
  'components/ui': HOOKS,
  'lib/hooks': HOOKS,
  'lib/client': STATE,
  store: STATE,
  'lib/device': ['lib/theme', ...SHARED],
  'lib/theme': ['store'],
  'lib/i18n': ['store', ...SHARED],
  'lib/rules': SHARED,
  types: SHARED,
  api: ['server/lib', ...SHARED],
  server: ['api', ...TEXTS],
  'server/lib/workflows': ['server/lib/features', 'server/lib/platform', ...TEXTS],
  'server/lib/features': ['server/lib/platform', ...TEXTS],
  'server/lib/platform': ['server/migrations', ...SHARED],
};

/** The server's features. Each may import those before it, and only through their `index.ts`. */
const FEATURES = `references audit notifications accounts images clubs relations members connections safety
  inviteLinks roster courts booking grid invitations teams events news ranking matches rotations schedule calendar
  delivery clubData`.split(/\s+/);

const inside = (folders) => `^(${folders.join('|')})/`;
const feature = (name) => `server/lib/features/${name}`;
const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const unlisted = readdirSync(feature('')).filter((name) => !FEATURES.includes(name));
if (unlisted.length > 0) throw new Error(`Give ${unlisted} a place in FEATURES.`);

module.exports = {
  forbidden: [
    ...Object.entries(MAY_IMPORT).map(([folder, allowed]) =>
      forbid('layers', { path: inside([folder]) }, { pathNot: inside([folder, ...allowed]) }),
    ),
    ...FEATURES.slice(0, -1).map((name, place) =>
      forbid(
        'feature-order',
        { path: inside([feature(name)]) },
        { path: inside(FEATURES.slice(place + 1).map(feature)) },
      ),
    ),
    forbid(
      'feature-index',
      { path: `^(${feature('\\w+')}|server/lib/workflows|api)/` },
      { path: inside([feature('\\w+')]), pathNot: ['^$1/', '/index\\.ts$'] },
    ),
    { ...forbid('component-circle', { path: '^components/' }, { circular: true }), scope: 'folder' },
    forbid('circle', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
  ],
  options: {
    includeOnly: '^(app|api|components|lib|scripts|server|store|tests|types)/',
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};

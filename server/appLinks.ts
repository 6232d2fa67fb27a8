import type { FastifyInstance } from 'fastify';

import type { Config } from './config';

/** Addresses that a browser must answer, such as the calendar feed and the pages that mails link to. */
const FOR_BROWSERS = '/api/*';

const appleAssociation = ({ APPLE_TEAM_ID, APP_ID }: Config) =>
  APPLE_TEAM_ID && {
    applinks: {
      details: [
        {
          appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`],
          components: [{ '/': FOR_BROWSERS, exclude: true }, { '/': '*' }],
        },
      ],
    },
  };

const androidAssociation = ({ ANDROID_CERT_SHA256, APP_ID }: Config) =>
  ANDROID_CERT_SHA256 && [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256,
      },
    },
  ];

/** Serves the files by which iOS and Android learn that this site's links belong to the club's own app. */
export function serveAppLinks(app: FastifyInstance, config: Config) {
  const files = new Map<string, unknown>([
    ['apple-app-site-association', appleAssociation(config)],
    ['assetlinks.json', androidAssociation(config)],
  ]);
  app.get<{ Params: { '*': string } }>('/.well-known/*', (request, reply) => {
    const file = files.get(request.params['*']);
    return file ? reply.send(file) : reply.callNotFound();
  });
}

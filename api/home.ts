import type { Routes } from '@/server/lib/platform/http/routes';
import { readAddressOf } from '@/types/endpoint';
import { homeEndpoints, readHome } from '@/types/endpoints/home';

export function homeRoutes(routes: Routes) {
  // Each read goes through its own route, with its checks. One that fails is left for the app to ask for.
  routes.clubRead(homeEndpoints.get, async ({ userId, club }, _input, request) => {
    const headers = { authorization: request.headers.authorization, 'x-club-id': club.id };
    const replies: Record<string, string> = {};
    await Promise.all(
      readHome({ whole: readAddressOf, paged: readAddressOf }, userId, club.id).map(async (address) => {
        const { statusCode, body } = await routes.api.inject({ url: `/api${address}`, headers });
        if (statusCode === 200) replies[address] = body;
      }),
    );
    return { replies };
  });
}

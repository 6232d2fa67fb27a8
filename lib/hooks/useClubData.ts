import { useMutation } from '@tanstack/react-query';

import { send } from '@/lib/client/call';
import { shareFile } from '@/lib/device/sharing';
import { useCurrentClub } from '@/store/useCurrentClub';
import type { Days, ExportKind } from '@/types/clubData';
import { clubDataEndpoints } from '@/types/endpoints/clubData';

import { useRead } from './useEndpoint';

const DOWNLOAD_TIMEOUT_MS = 180_000;

export const useUsage = (days: Days) => useRead(clubDataEndpoints.usage, days, { keepPrevious: true });

async function download(kind: ExportKind, days?: Days) {
  const text = await send<string>({
    url: clubDataEndpoints[kind].path,
    params: days,
    responseType: 'text',
    timeout: DOWNLOAD_TIMEOUT_MS,
    headers: { 'X-Club-Id': useCurrentClub.getState().clubId },
  });
  // Reading a reply as text drops the mark that tells Excel its encoding.
  await shareFile({ name: `${kind}.csv`, mimeType: 'text/csv', text: text.replace(/^\ufeff?/, '\ufeff') });
}

export const useExport = (kind: ExportKind, days?: Days) =>
  useMutation({ mutationFn: () => download(kind, days) });

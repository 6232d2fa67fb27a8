import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ApiError } from '@/lib/client/ApiError';
import { call } from '@/lib/client/call';
import { pickFile } from '@/lib/device/pickFile';
import type { InputOf } from '@/types/endpoint';
import { rosterEndpoints } from '@/types/endpoints/roster';
import { type ChosenColumns, ROSTER } from '@/types/roster';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

const WATCH_MAIL_MS = 4000;

/** The roster and how far it has got. A mail that leaves announces nothing, so this asks while some wait. */
export function useRoster(filters: InputOf<typeof rosterEndpoints.list>) {
  const progress = useRead(rosterEndpoints.progress, {});
  const entries = usePagedRead(rosterEndpoints.list, filters, { keepPrevious: true });
  const queued = progress.data?.queued ?? 0;
  const [askProgress, askEntries] = [progress.refetch, entries.refetch];
  useEffect(() => {
    if (queued === 0) return;
    const timer = setInterval(askProgress, WATCH_MAIL_MS);
    return () => {
      clearInterval(timer);
      void askEntries();
    };
  }, [queued, askProgress, askEntries]);
  return { progress, entries };
}

export interface RosterSource {
  bytes: ArrayBuffer;
  columns?: ChosenColumns;
}

const preview = ({ bytes, columns = {} }: RosterSource) =>
  call(rosterEndpoints.preview, columns, { file: { bytes, type: 'application/octet-stream' } });

/** Resolves to null when the admin picks no file. */
export async function pickRosterFile() {
  const megabytes = ROSTER.fileMegabytes;
  const picked = await pickFile(megabytes * 1024 ** 2);
  if (picked === 'tooLarge') throw new ApiError({ code: 'roster_too_large', params: { megabytes } });
  return picked;
}

/** The list is held only while its screen is open. */
export const useRosterPreview = () => useMutation({ mutationFn: preview, gcTime: 0 });

export const useAddToRoster = () => useWrite(rosterEndpoints.add);

export const useRemind = () => useWrite(rosterEndpoints.remind);

export const useRemoveEntry = () => useWrite(rosterEndpoints.remove);

export const useRosterOffers = () => useRead(rosterEndpoints.offers, {});

export const useWelcome = (token: string) => useRead(rosterEndpoints.welcome, { token });

export const useAcceptWelcome = () => useWrite(rosterEndpoints.accept);

export const useJoinByWelcome = () => useWrite(rosterEndpoints.join);

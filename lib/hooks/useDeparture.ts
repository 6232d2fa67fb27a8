import { useMutation } from '@tanstack/react-query';

import { call } from '@/lib/client/call';
import { write } from '@/lib/client/write';
import { shareFile } from '@/lib/device/sharing';
import { clubEndpoints } from '@/types/clubs';
import { type ClubDeparture, departureEndpoints } from '@/types/departure';

import { useRead, useWrite } from './useEndpoint';
import { reloadMemberships } from './useMemberships';

export const useDeparturePreview = () => useRead(departureEndpoints.preview, {});

export const useOperator = () => useRead(departureEndpoints.operator, {});

/** The member picked to take over while they still can, else the longest-standing one. */
export const successorIn = ({ successors }: ClubDeparture, pickedId?: string) =>
  successors.find(({ id }) => id === pickedId) ?? successors[0];

async function downloadMyData() {
  const text = JSON.stringify(await call(departureEndpoints.exportData, {}), null, 2);
  await shareFile({ name: 'my-data.json', mimeType: 'application/json', text });
}

export const useDataDownload = () => useMutation({ mutationFn: downloadMyData });

export const useDeleteAccount = () => useWrite(departureEndpoints.deleteAccount);

export async function leaveClub({ clubId, outcome }: ClubDeparture, successorId?: string) {
  if (outcome === 'closes') await write(clubEndpoints.close, { clubId });
  else await write(clubEndpoints.leave, { clubId, successorId });
  await reloadMemberships();
}

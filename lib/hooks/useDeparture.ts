import { useMutation } from '@tanstack/react-query';

import { problemOf } from '@/lib/client/ApiError';
import { call, send } from '@/lib/client/call';
import { forgetEverything } from '@/lib/client/forgetEverything';
import { write } from '@/lib/client/write';
import { shareFile } from '@/lib/device/sharing';
import { type Farewell, noteDeletion, useFarewell } from '@/store/useFarewell';
import { useSession } from '@/store/useSession';
import type { ClubDeparture } from '@/types/departure';
import type { InputOf } from '@/types/endpoint';
import { accountEndpoints } from '@/types/endpoints/account';
import { clubEndpoints } from '@/types/endpoints/clubs';
import { departureEndpoints } from '@/types/endpoints/departure';

import { useRead } from './useEndpoint';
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

/** The server tells the token of a deleted account from one that was only revoked. */
const isDeleted = (token: string | null) =>
  send({ url: accountEndpoints.me.path }, token).then(
    () => false,
    (error: unknown) => problemOf(error).params?.deleted === true,
  );

/** A deletion whose reply was lost may have gone through, which shows once the sign-in ends. */
function askWhenSignedOut(token: string | null) {
  const stop = useSession.subscribe(async (session) => {
    if (session.token === token) return;
    stop();
    if (await isDeleted(token)) noteDeletion();
  });
}

/** Resolves once the server has no such account any more, and the phone has forgotten it. */
export async function deleteAccount(
  choices: InputOf<typeof departureEndpoints.deleteAccount>,
  expected: Farewell,
) {
  const { token } = useSession.getState();
  useFarewell.setState({ farewell: 'deleting', expected });
  try {
    await write(departureEndpoints.deleteAccount, choices);
  } catch (error) {
    if (!(await isDeleted(token))) {
      useFarewell.setState({ farewell: null });
      askWhenSignedOut(token);
      throw error;
    }
  }
  if (useSession.getState().token === token) await forgetEverything();
  // Another request may have heard of the deletion first.
  if (useFarewell.getState().farewell === 'deleting') noteDeletion();
}

export async function leaveClub({ clubId, outcome }: ClubDeparture, successorId?: string) {
  if (outcome === 'closes') await write(clubEndpoints.close, { clubId });
  else await write(clubEndpoints.leave, { clubId, successorId });
  await reloadMemberships();
}

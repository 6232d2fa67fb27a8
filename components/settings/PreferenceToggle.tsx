import { useState } from 'react';

import { toastProblem } from '@/components/ui/Toast';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useUpdateMe } from '@/lib/hooks/useAccount';
import type { InputOf } from '@/types/endpoint';
import type { accountEndpoints } from '@/types/endpoints/account';

interface Props {
  label: string;
  hint: string;
  saved: boolean;
  change: (value: boolean) => InputOf<typeof accountEndpoints.updateMe>;
}

/** Flips at once, and flips back with a message when the save fails. */
export function PreferenceToggle({ label, hint, saved, change }: Props) {
  const update = useUpdateMe();
  const [wanted, setWanted] = useState(saved);
  function save(value: boolean) {
    setWanted(value);
    update.mutate(change(value), { onError: ({ problem }) => toastProblem(problem) });
  }
  return <ToggleRow label={label} hint={hint} value={update.isPending ? wanted : saved} onChange={save} />;
}

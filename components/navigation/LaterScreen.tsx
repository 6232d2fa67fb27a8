import { type ComponentType, createElement, useEffect } from 'react';
import { create } from 'zustand';

import { useOnline } from '@/lib/hooks/useOnline';

import { WaitingScreen } from './WaitingScreen';

interface LaterScreens {
  routeAt?: (file: string) => { default: ComponentType };
  hasFailed?: boolean;
}

const useLaterScreens = create<LaterScreens>(() => ({}));

export async function loadLaterScreens() {
  try {
    const { allRoutes } = await import('./allRoutes');
    useLaterScreens.setState({ routeAt: allRoutes });
  } catch {
    useLaterScreens.setState({ hasFailed: true });
  }
}

function AwaitingScript() {
  const hasFailed = useLaterScreens((screens) => screens.hasFailed);
  const isOnline = useOnline();
  useEffect(() => void loadLaterScreens(), [isOnline]);
  // A server that answers but lacks the script has moved on to a new release.
  const retry = isOnline ? () => location.reload() : loadLaterScreens;
  const problem = { code: isOnline ? 'server_fault' : 'unreachable' } as const;
  return <WaitingScreen problem={hasFailed ? problem : undefined} onRetry={retry} />;
}

/** A route of the second script. Unlike a `lazy` component, it never suspends once that has arrived. */
export function LaterScreen({ file }: { file: string }) {
  const routeAt = useLaterScreens((screens) => screens.routeAt);
  return routeAt ? createElement(routeAt(file).default) : <AwaitingScript />;
}

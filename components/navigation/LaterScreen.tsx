import { type ComponentType, createElement, useEffect } from 'react';
import { create } from 'zustand';

import { runScriptsOf } from '@/lib/device/pageScripts';
import { useOnline } from '@/lib/hooks/useOnline';

import { WaitingScreen } from './WaitingScreen';

interface LaterScreens {
  routes?: { keys(): string[]; (file: string): { default: ComponentType } };
  hasFailed?: boolean;
}

const useLaterScreens = create<LaterScreens>(() => ({}));

export async function loadLaterScreens() {
  try {
    const [{ allRoutes }] = await Promise.all([import('./allRoutes'), runScriptsOf('grid')]);
    useLaterScreens.setState({ routes: allRoutes });
  } catch {
    useLaterScreens.setState({ hasFailed: true });
  }
}

/** If this fails, the screen waits for all the others, and tells of their failure. */
export async function loadGridScreen() {
  await runScriptsOf('grid');
  useLaterScreens.setState({ routes: (await import('./gridRoute')).gridRoute });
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

/** A route of a later script. Unlike a `lazy` component, it never suspends once that has arrived. */
export function LaterScreen({ file }: { file: string }) {
  const screen = useLaterScreens(({ routes }) => routes?.keys().includes(file) && routes(file).default);
  return screen ? createElement(screen) : <AwaitingScript />;
}

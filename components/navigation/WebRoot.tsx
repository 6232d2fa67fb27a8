import { ExpoRoot } from 'expo-router';
import { memo } from 'react';

import { LaterScreen } from './LaterScreen';

/** The routes in the first script: the layouts, Home and sign-in. */
const firstRoutes = require.context('../../app', true, /(_layout|\(tabs\)\/index|\/sign-in)\.tsx$/);

const pathnameOf = (file: string) => file.replace(/^\.|\/\(\w+\)|index|\.tsx$/g, '');

/** Whether one of them is at this address. */
export const isFirstScreen = (pathname: string) =>
  firstRoutes.keys().some((file) => pathnameOf(file) === pathname);

/** Only its keys are used. metro.config.js points its imports at allRoutes.ts. */
const routeNames = require.context('../../app', true, /\.tsx$/, 'lazy');

function routeAt(file: string) {
  const route = firstRoutes.keys().includes(file)
    ? firstRoutes(file)
    : { default: () => <LaterScreen file={file} /> };
  // The router would render every open screen again at each navigation, and once right after the start.
  return { ...route, default: memo(route.default) };
}

const routes = Object.assign(routeAt, routeNames);

/** The router, which starts before the later screens have arrived. */
export function WebRoot() {
  return <ExpoRoot context={routes} />;
}

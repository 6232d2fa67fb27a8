// First, so that the scripts which draw the app run as soon as this one has.
import './drawing';
import '@expo/metro-runtime';
// What `expo` sets up, such as its loader of scripts, without the React DOM that its index would bring.
import 'expo/src/Expo.fx';
// Before any schema is built.
import '@/lib/device/noEval';

import { prefetchFirstReads } from '@/lib/client/firstReads';
import { restoreSession } from '@/lib/client/session';

void restoreSession().then(() => prefetchFirstReads(new URL(location.href)));

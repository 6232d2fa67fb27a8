// First, so that the scripts which draw the app download while this one runs.
import './drawing';
import '@expo/metro-runtime';
import 'expo';
// Before any schema is built.
import '@/lib/device/noEval';

import { prefetchFirstReads } from '@/lib/client/firstReads';
import { restoreSession } from '@/lib/client/session';

void restoreSession().then(() => prefetchFirstReads(new URL(location.href)));

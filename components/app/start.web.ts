import './expoRuntime';
// Before any schema is built.
import '@/lib/device/noEval';

import { prefetchFirstReads } from '@/lib/client/firstReads';
import { restoreSession } from '@/lib/client/session';

// This small script asks for the data while the page's other scripts, which draw it, are still on their way.
void restoreSession().then(() => prefetchFirstReads({ forHome: location.pathname === '/' }));

document.addEventListener('DOMContentLoaded', async () => (await import('./renderWeb')).renderWeb());

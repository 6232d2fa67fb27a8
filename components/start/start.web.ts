import '@expo/metro-runtime';
import 'expo';
// Before any schema is built.
import '@/lib/device/noEval';

import { prefetchFirstReads } from '@/lib/client/firstReads';
import { restoreSession } from '@/lib/client/session';

// This small script asks for the data while the page's other scripts, which draw it, are still on their way.
void restoreSession().then(() => prefetchFirstReads(new URL(location.href)));

const render = async () => (await import('./renderWeb')).renderWeb();
// Only the built page names that script. Under Expo's own commands, it is fetched by the import.
const drawingScript = document.querySelector('script[src*="/renderWeb-"]');
if (drawingScript) drawingScript.addEventListener('load', render);
else document.addEventListener('DOMContentLoaded', render);

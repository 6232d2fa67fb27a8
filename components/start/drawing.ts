import { runScriptsOf } from './pageScripts';

const render = async () => (await import('./renderWeb')).renderWeb();

// Under Expo's own commands, the import fetches what the page does not name.
const drawingScript = runScriptsOf('drawing');
if (drawingScript) drawingScript.addEventListener('load', render);
else document.addEventListener('DOMContentLoaded', render);

// Brings dist/ up to date. With --api-only, the web app is left out.
import './install.mjs';

// Imported only now, since they need the installed packages.
await (await import('./server.mjs')).buildServer();
if (!process.argv.includes('--api-only')) await (await import('./web.mjs')).buildWeb();

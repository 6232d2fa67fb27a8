import { escapeHtml } from '@/lib/rules/html';

import { qrShape } from './qrShape';

interface Poster {
  language: string;
  clubName: string;
  logoAddress: string | null;
  address: string;
  headline: string;
  steps: string;
  validity: string;
}

// Black on white, since printers drop backgrounds. It fits both A4 and US Letter.
const STYLE = `@page { margin: 14mm }
  body { margin: 0; background: white; color: black; font: 15pt/1.3 system-ui, sans-serif; text-align: center }
  img { height: 30mm; max-width: 90mm; object-fit: contain }
  h1 { margin: 4mm 0 2mm; font-size: 30pt; line-height: 1.1; overflow-wrap: anywhere }
  h2 { margin: 0; font-size: 21pt; font-style: italic; text-transform: uppercase }
  svg { width: 115mm; height: 115mm }
  p { margin: 0 0 4mm }
  small { display: block; font-size: 10pt; overflow-wrap: anywhere }`;

/** A page for the clubhouse wall. */
export function posterPage({ language, clubName, logoAddress, address, headline, steps, validity }: Poster) {
  const { viewBox, path } = qrShape(address);
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${escapeHtml(clubName)}</title><style>${STYLE}</style></head>
<body>
${logoAddress ? `<img alt="" src="${escapeHtml(logoAddress)}">` : ''}
<h1 dir="auto">${escapeHtml(clubName)}</h1>
<h2>${escapeHtml(headline)}</h2>
<svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}"/></svg>
<p>${escapeHtml(steps)}</p>
<small>${escapeHtml(address)}</small>
<small>${escapeHtml(validity)}</small>
</body>
</html>`;
}

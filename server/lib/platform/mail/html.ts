import { escapeHtml } from '@/lib/rules/html';

/** One narrow column that reads well in a mail program and on a phone. `body` is HTML already. */
export const htmlPage = (language: string, title: string, body: string) =>
  `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(title)}</title></head>
<body style="margin:0;padding:24px 16px;background:#ffffff;color:#1a1a1a;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:480px;margin:0 auto">
${body}
</div>
</body>
</html>
`;

export const BUTTON_STYLE =
  'display:inline-block;padding:12px 20px;border:0;border-radius:14px;background:#fbbf24;color:#1a1a1a;font:inherit;font-weight:bold;text-decoration:none';

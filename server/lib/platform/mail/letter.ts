import { escapeHtml } from '@/lib/rules/html';

import type { Mail } from '../services';
import { BUTTON_STYLE, htmlPage } from './html';

interface Passage {
  text: string;
  link?: { label: string; url: string };
}

interface Letter {
  language: string;
  subject: string;
  /** Each is a paragraph, with its link as a button. */
  passages: Passage[];
  /** The small print, such as why the reader gets this and how to stop it. */
  footer?: Passage;
}

const asText = ({ text, link }: Passage) => (link ? `${text}\n${link.label}: ${link.url}` : text);

const anchor = ({ link }: Passage, style: string) =>
  link ? `<a href="${escapeHtml(link.url)}" style="${style}">${escapeHtml(link.label)}</a>` : '';

const asHtml = (passage: Passage) =>
  `<p dir="auto">${escapeHtml(passage.text)}</p>${passage.link ? `<p>${anchor(passage, BUTTON_STYLE)}</p>` : ''}`;

const asSmallPrint = (footer: Passage) =>
  `<p style="margin-top:32px;color:#595959;font-size:13px">${escapeHtml(footer.text)} ${anchor(footer, 'color:inherit')}</p>`;

/** The same words as plain text and as HTML. Whatever members typed stays text in both. */
export const composeLetter = ({ language, subject, passages, footer }: Letter): Omit<Mail, 'to'> => ({
  subject,
  text: `${[...passages, ...(footer ? [footer] : [])].map(asText).join('\n\n')}\n`,
  html: htmlPage(language, subject, passages.map(asHtml).join('\n') + (footer ? asSmallPrint(footer) : '')),
});

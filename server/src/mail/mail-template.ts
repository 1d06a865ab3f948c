import { escapeHtml } from '../domain/escape-html.js';

export interface MailContent {
  subject: string;
  paragraphs: string[];
  link?: { label: string; url: string };
  footer?: string;
}

export function renderMailText({ paragraphs, link, footer }: MailContent): string {
  return [...paragraphs, link && `${link.label}: ${link.url}`, footer].filter(Boolean).join('\n\n');
}

export function renderMailHtml({ subject, paragraphs, link, footer }: MailContent): string {
  const body = paragraphs.map((paragraph) => `<p style="white-space:pre-line">${escapeHtml(paragraph)}</p>`).join('');
  const button = link
    ? `<a href="${escapeHtml(link.url)}" style="display:inline-block;padding:12px 24px;border-radius:24px;background:#B5461A;color:#FFFFFF;font-weight:bold;text-decoration:none">${escapeHtml(link.label)}</a>`
    : '';
  const footnote = footer ? `<p style="margin-top:24px;color:#6B5D54;font-size:13px">${escapeHtml(footer)}</p>` : '';
  return `<div style="padding:24px;background:#FFF9F4;color:#2A211C;font:16px/1.5 sans-serif">
  <div style="max-width:520px;margin:auto;padding:24px;border-radius:24px;background:#FFFFFF">
    <div style="color:#B5461A;font-size:24px;font-weight:bold">Salto</div>
    <h1 style="font-size:20px">${escapeHtml(subject)}</h1>${body}${button}${footnote}
  </div>
</div>`;
}

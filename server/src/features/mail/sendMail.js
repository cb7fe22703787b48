import { readFileSync } from 'node:fs';

import Handlebars from 'handlebars';

import { translate } from '../../localization/translate.js';

const renderHtml = Handlebars.compile(
  readFileSync(new URL('layout.html.hbs', import.meta.url), 'utf8'),
);

/**
 * Sends one mail now, and rejects if the SMTP server does not accept it. The subject is the
 * translation `notices.<kind>.subject`. The body is `notices.<kind>.mail` or, with none,
 * `notices.<kind>.text`. A blank line separates paragraphs.
 */
export function sendMail({ mailer, settings }, { to, language, kind, params, messageId }) {
  const subject = translate(language, `notices.${kind}.subject`, params);
  const body = translate(language, [`notices.${kind}.mail`, `notices.${kind}.text`], params);
  const footer = translate(language, 'mailFooter', { supportEmail: settings.SUPPORT_EMAIL });
  return mailer.sendMessage({
    to,
    subject,
    messageId,
    text: `${body}\n\n${footer}\n`,
    html: renderHtml({ language, subject, paragraphs: body.split('\n\n'), footer }),
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
}

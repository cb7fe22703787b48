import nodemailer from 'nodemailer';

import { isLoopbackUrl } from '../config/addresses.js';

/** Shorter than the app's own 10 s limit, so that a sign-in can report a dead mail server. */
const CONNECT_TIMEOUT_MS = 4000;
const SOCKET_TIMEOUT_MS = 8000;

export function createMailer({ SMTP_URL, MAIL_FROM, SUPPORT_EMAIL }) {
  const isLoopback = isLoopbackUrl(SMTP_URL);
  // Nodemailer reads a connection URL's query parameters as transport options.
  const url = new URL(SMTP_URL);
  const options = {
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(options)) url.searchParams.set(name, value);

  const transport = nodemailer.createTransport(url.href, {
    from: MAIL_FROM,
    replyTo: SUPPORT_EMAIL,
  });
  return { sendMessage: (message) => transport.sendMail(message) };
}

import { EventEmitter, once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Returns the sign-in code that `message` carries, if any. */
export function findCode({ text }) {
  return /(?<![\w-])\d{6}(?![\w-])/.exec(text)?.[0];
}

/**
 * An SMTP server on loopback that keeps each mail in `messages` as
 * `{ to, subject, text, html, receivedAt }` and emits it on `events` as 'message'.
 *
 * `setMode` takes 'up', 'down' (connections are refused with 421) or 'stalled' (no greeting).
 */
export async function startMailbox() {
  const messages = [];
  const events = new EventEmitter();
  const refusalsByAddress = new Map();
  let mode = 'up';

  async function storeMessage(stream, session) {
    const { subject, text, html } = await simpleParser(stream);
    const message = {
      to: session.envelope.rcptTo[0].address,
      subject,
      text,
      html,
      receivedAt: new Date(),
    };
    messages.push(message);
    events.emit('message', message);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(session, callback) {
      if (mode === 'up') callback();
      if (mode === 'down')
        callback(Object.assign(new Error('Mailbox is down'), { responseCode: 421 }));
    },
    onRcptTo({ address }, session, callback) {
      const reply = refusalsByAddress.get(address);
      callback(reply && Object.assign(new Error(reply), { responseCode: 550 }));
    },
    onData(stream, session, callback) {
      storeMessage(stream, session).then(() => callback(), callback);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // A client that is killed in mid-session resets its socket, which is no fault of the mailbox.
  server.on('error', () => {});

  return {
    settings: { SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}` },
    messages,
    events,
    listMessages: (email) => messages.filter((message) => message.to === email),
    /** The code in the latest mail to `email` that has one. */
    findSignInCode: (email) =>
      messages
        .filter((message) => message.to === email)
        .map(findCode)
        .findLast(Boolean),
    /** Answers each mail to `address` with 550 and the text `reply`. */
    refuseRecipient: (address, reply) => refusalsByAddress.set(address, reply),
    setMode(nextMode) {
      mode = nextMode;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

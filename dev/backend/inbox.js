import { readFileSync } from 'node:fs';

import express from 'express';
import Handlebars from 'handlebars';

import { findCode } from './mailbox.js';

export const INBOX_PATH = '/dev/inbox';

const MAX_MESSAGE_COUNT = 50;
const renderInbox = Handlebars.compile(
  readFileSync(new URL('inbox.html.hbs', import.meta.url), 'utf8'),
);

/** Serves the newest mail of `mailbox` as a page that reloads itself. */
export function createInboxRouter(mailbox) {
  return express
    .Router()
    .get(INBOX_PATH, (request, response) => {
      const messages = mailbox.messages.map((message, index) => ({
        ...message,
        code: findCode(message),
        time: message.receivedAt.toLocaleTimeString('en-GB'),
        htmlPath: `${INBOX_PATH}/${index}`,
      }));
      response.send(renderInbox({ messages: messages.slice(-MAX_MESSAGE_COUNT).reverse() }));
    })
    .get(`${INBOX_PATH}/:index`, (request, response, next) => {
      const message = mailbox.messages[Number(request.params.index)];
      if (message?.html) response.send(message.html);
      else next();
    });
}

import express from 'express';

function renderPage(title, content) {
  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>${title}</title>
  <style>
    body { font: 18px system-ui; max-width: 22em; margin: 3em auto; padding: 0 1em }
    button { font: inherit; padding: 0.7em 1.2em }
  </style>
  <h1>${title}</h1>
  ${content}
</html>`;
}

const CHALLENGE_PAGE = renderPage(
  'Test bank',
  `<p>This page stands in for 3-D Secure. No real money moves.</p>
  <form method="post">
    <button name="status" value="succeeded">Approve</button>
    <button name="status" value="failed">Decline</button>
  </form>`,
);
const FINISHED_PAGE = renderPage('Done', '<p>Close this window to return to Naveta.</p>');

/** A bank's 3-D Secure page, and the page that stands in for the app's deep link. */
export function createChallengePages(store) {
  return express
    .Router()
    .get('/finished', (request, response) => response.send(FINISHED_PAGE))
    .get('/challenge/:id', (request, response) => response.send(CHALLENGE_PAGE))
    .post('/challenge/:id', express.urlencoded(), (request, response) => {
      const payment = store.payments.get(request.params.id);
      if (payment?.status !== 'requires_customer_action') return response.redirect('/finished');
      store.updatePayment(request.params.id, { status: request.body.status });
      return response.redirect(payment.return_url);
    });
}

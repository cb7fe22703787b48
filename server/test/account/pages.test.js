import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertSuccess } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({
  settings: { OPERATOR_NAME: 'Pop & <Fiii> SRL', SUPPORT_EMAIL: 'ajutor@example.ro' },
});

async function fetchPage(path, options) {
  return assertSuccess(await server.anonymous.get(path, options));
}

async function fetchPageText(path, lang) {
  const html = await fetchPage(path, { query: { lang } });
  return html.replace(/<[^>]+>/g, '').replace(/\s+/g, ' ');
}

for (const path of ['/privacy', '/terms', '/delete-account']) {
  describe(`GET ${path}`, () => {
    for (const lang of ['en', 'ro']) {
      it(`names the operator, as escaped text, in ${lang}`, async () => {
        assert.match(
          await fetchPageText(path, lang),
          /Pop &amp; &lt;Fiii&gt; SRL ?ajutor@example\.ro/,
        );
      });
    }

    it('states the same figures in both languages', async () => {
      const listFigures = async (lang) => (await fetchPageText(path, lang)).match(/\d+/g);
      assert.deepEqual(await listFigures('ro'), await listFigures('en'));
    });
  });
}

describe('the language of a page', () => {
  const headers = { 'Accept-Language': 'ro-RO,ro;q=0.9,en;q=0.8' };

  it('follows the lang parameter', async () => {
    assert.match(await fetchPage('/terms', { headers, query: { lang: 'en' } }), /<html lang='en'/);
  });

  it('follows the browser when lang is unknown', async () => {
    assert.match(
      await fetchPage('/terms', { headers, query: { lang: '../de' } }),
      /<html lang='ro'/,
    );
  });
});

describe('the figures of a page', () => {
  it('include each price and fee in the terms', async () => {
    assert.match(
      await fetchPageText('/terms', 'en'),
      /receives 0\.20 RON.*pays 0\.25 RON.*keeps 0\.05 RON.*Deposit fee 2%.*Withdrawal fee 2\.00 RON/,
    );
  });

  it('take Romanian plural forms', async () => {
    assert.match(await fetchPageText('/privacy', 'ro'), /90 de zile.*14 zile.*10 minute/);
  });
});

import { listLocalityResults } from './localityResults.js';
import { resolveMentions } from './mentions.js';
import { sortByScore } from './ranking.js';
import { findSpans } from './spans.js';
import { findStreetResults } from './streetResults.js';

async function resolveParses(context, parses, options) {
  const spansByParse = await findSpans(context, parses, options);
  return parses.map((parse, index) => ({
    ...parse,
    ...resolveMentions(parse, spansByParse[index], options.position),
  }));
}

function rankLocalities(resolvedParses, position) {
  return sortByScore(resolvedParses.flatMap((parse) => listLocalityResults(parse, position)));
}

async function matchParses(context, parses, options) {
  const resolvedParses = await resolveParses(context, parses, options);
  return {
    streetResults: sortByScore(await findStreetResults(context, resolvedParses, options)),
    localityResults: rankLocalities(resolvedParses, options.position),
  };
}

function hasConclusiveResult(results) {
  return results.some((result) => result.isConclusive);
}

/**
 * Looks the parses of an address up, and again with typos allowed if that is inconclusive.
 * Returns `{ streetResults, localityResults }`, each best first. `position` may be null.
 */
export async function matchAddress(context, parses, position) {
  const results = await matchParses(context, parses, { position, isFuzzy: false });
  if (hasConclusiveResult([...results.streetResults, ...results.localityResults])) return results;
  return matchParses(context, parses, { position, isFuzzy: true });
}

/** Like `matchAddress`, but returns only the locality results and reads no streets. */
export async function matchLocalities(context, parses, position) {
  const findResults = async (isFuzzy) =>
    rankLocalities(await resolveParses(context, parses, { position, isFuzzy }), position);
  const results = await findResults(false);
  return hasConclusiveResult(results) ? results : findResults(true);
}

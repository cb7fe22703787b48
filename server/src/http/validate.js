import { RuleError } from '@naveta/rules';

function toRuleError({ path, params }) {
  if (path.length === 0) return new RuleError('invalid_request');
  const field = path.join('.');
  const { code, details } = params?.ruleError ?? { code: 'invalid_field', details: { field } };
  return new RuleError(code, { field, details });
}

function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) throw toRuleError(result.error.issues[0]);
  return result.data;
}

/** A malformed id names nothing, so it gets the same answer as an unknown one. */
function parsePathParams(schema, params) {
  const result = schema.safeParse(params);
  if (!result.success) throw new RuleError('not_found');
  return result.data;
}

/** Returns the `params`, `query` and `body` that the route declares. Unknown keys are dropped. */
export function validateRequest(route, request) {
  return {
    params: route.params && parsePathParams(route.params, request.params),
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
  };
}

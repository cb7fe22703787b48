import { DOOR_TEXT_FIELDS, MAX_SAVED_ADDRESSES, RuleError, parsePhone } from '@naveta/rules';

import { parseTextField, unwrapField } from '../validation.js';

const getAddresses = (user) => (user.savedAddresses ??= []);

function parseDoorDetails(typedDetails) {
  const details = {
    ...Object.fromEntries(DOOR_TEXT_FIELDS.map((name) => [name, typedDetails?.[name] || null])),
    phone: unwrapField('doorDetails.phone', parsePhone(typedDetails?.phone ?? '')),
  };
  return Object.values(details).some(Boolean) ? details : null;
}

function parseAddress(body) {
  return {
    label: body.label || null,
    addressText: parseTextField(body, 'addressText'),
    lat: body.lat,
    lng: body.lng,
    approximate: body.approximate ?? false,
    doorDetails: parseDoorDetails(body.doorDetails),
    pickupHours: body.pickupHours ?? null,
    stairsWithoutLift: body.stairsWithoutLift ?? false,
  };
}

export const addressRoutes = {
  'GET /addresses': { handle: ({ user }) => ({ addresses: getAddresses(user) }) },

  'POST /addresses': {
    status: 201,
    handle({ store, user, body }) {
      if (getAddresses(user).length >= MAX_SAVED_ADDRESSES) {
        throw new RuleError('address_limit', { details: { max: MAX_SAVED_ADDRESSES } });
      }
      const address = { id: store.createId(), ...parseAddress(body), createdAt: store.clock.now() };
      getAddresses(user).push(address);
      return address;
    },
  },

  'PUT /addresses/:id': {
    handle({ user, params, body }) {
      const address = getAddresses(user).find(({ id }) => id === params.id);
      if (!address) throw new RuleError('address_not_found');
      return Object.assign(address, parseAddress(body));
    },
  },

  'DELETE /addresses/:id': {
    status: 204,
    handle({ user, params }) {
      user.savedAddresses = getAddresses(user).filter(({ id }) => id !== params.id);
    },
  },
};

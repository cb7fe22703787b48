import { MAX_SAVED_ADDRESSES, RuleError, assertInRomania } from '@naveta/rules';

import { lockCaller } from '../../users/locks.js';

const VIEW_OPTIONS = { attributes: { exclude: ['sequence', 'userId'] }, raw: true };

export function listAddresses({ models }, userId) {
  return models.SavedAddress.findAll({ ...VIEW_OPTIONS, where: { userId }, order: ['sequence'] });
}

export async function getAddress({ models }, { id, userId }) {
  const address = await models.SavedAddress.findOne({ ...VIEW_OPTIONS, where: { id, userId } });
  if (!address) throw new RuleError('address_not_found');
  return address;
}

/** Returns the id of the new address. */
export async function createAddress(context, { userId, fields }) {
  const { SavedAddress } = context.models;
  assertInRomania(fields);
  await lockCaller(context, userId);
  if ((await SavedAddress.count({ where: { userId } })) >= MAX_SAVED_ADDRESSES) {
    throw new RuleError('address_limit', { details: { max: MAX_SAVED_ADDRESSES } });
  }
  const address = await SavedAddress.create({ ...fields, userId, createdAt: context.clock.now() });
  return address.id;
}

/** Orders hold a copy of their address, so this changes none of them. */
export async function replaceAddress({ models }, { id, userId, fields }) {
  assertInRomania(fields);
  await models.SavedAddress.update(fields, { where: { id, userId } });
}

export async function deleteAddress({ models }, { id, userId }) {
  await models.SavedAddress.destroy({ where: { id, userId } });
}

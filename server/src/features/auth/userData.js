import { enqueueTokenRevocations } from './tokenRevocations.js';

export async function exportSignInData({ models }, userId) {
  const listRows = (model, attributes) =>
    model.findAll({ where: { userId }, attributes, raw: true });
  return {
    identities: await listRows(models.Identity, ['provider', 'issuer', 'subject', 'createdAt']),
    sessions: await listRows(models.Session, ['createdAt', 'lastUsedAt']),
    termsAcceptances: await listRows(models.TermsAcceptance, ['version', 'acceptedAt']),
  };
}

export async function eraseSignInData(context, userId) {
  await enqueueTokenRevocations(context, userId);
  await context.models.Identity.destroy({ where: { userId } });
  await context.models.TermsAcceptance.destroy({ where: { userId } });
}

/** Ends the session with `tokenHash` or, with none, every session of the user. */
export async function signOut({ models }, { userId, tokenHash }) {
  await models.User.update({ pushToken: null }, { where: { id: userId } });
  await models.Session.destroy({ where: { userId, ...(tokenHash && { tokenHash }) } });
}

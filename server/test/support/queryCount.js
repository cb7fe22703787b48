/** Returns how many SQL statements the server runs during `action`. */
export async function countQueries({ context: { sequelize } }, action) {
  let queryCount = 0;
  sequelize.addHook('beforeQuery', 'countQueries', () => {
    queryCount += 1;
  });
  await action();
  sequelize.removeHook('beforeQuery', 'countQueries');
  return queryCount;
}

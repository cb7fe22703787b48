/** The storage of one oidc-provider model. The library checks each record's expiry itself. */
export class MapAdapter {
  records = new Map();

  async upsert(id, record) {
    this.records.set(id, record);
  }

  async find(id) {
    return this.records.get(id);
  }

  async findByUid(uid) {
    return [...this.records.values()].find((record) => record.uid === uid);
  }

  async consume(id) {
    this.records.get(id).consumed = true;
  }

  async destroy(id) {
    this.records.delete(id);
  }

  async revokeByGrantId(grantId) {
    for (const [id, record] of this.records) {
      if (record.grantId === grantId) this.records.delete(id);
    }
  }
}

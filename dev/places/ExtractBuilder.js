const BUILDING_HALF_SIZE_DEGREES = 0.00005;

/** Collects OpenStreetMap elements for `writeExtract`. A point is `[lat, lng]`. */
export class ExtractBuilder {
  nodes = [];
  ways = [];
  relations = [];

  constructor(firstId = 1) {
    this.nextId = firstId;
  }

  #addElement(elements, element) {
    const id = this.nextId;
    this.nextId += 1;
    elements.push({ id, ...element });
    return id;
  }

  addNode([lat, lng], tags) {
    return this.#addElement(this.nodes, { lat, lng, tags });
  }

  /** A null among `points` stands for a node that the extract cuts off. */
  addWay(points, tags) {
    const nodeIds = points.map((point) => (point ? this.addNode(point) : this.#addElement([], {})));
    return this.#addElement(this.ways, { nodeIds, tags });
  }

  addStreet(name, points, highway = 'residential') {
    return this.addWay(points, { highway, name });
  }

  /** Adds a closed, square way around a point. */
  addBuilding([lat, lng], tags) {
    const size = BUILDING_HALF_SIZE_DEGREES;
    const cornerIds = [
      [lat - size, lng - size],
      [lat - size, lng + size],
      [lat + size, lng + size],
      [lat + size, lng - size],
    ].map((corner) => this.addNode(corner));
    return this.#addElement(this.ways, { nodeIds: [...cornerIds, cornerIds[0]], tags });
  }

  addMultipolygon(point, tags) {
    const outerWayIds = [this.addBuilding(point)];
    return this.#addElement(this.relations, {
      outerWayIds,
      tags: { type: 'multipolygon', ...tags },
    });
  }
}

export function createAddressTags(streetName, houseNumber, extraTags) {
  return { 'addr:street': streetName, 'addr:housenumber': houseNumber, ...extraTags };
}

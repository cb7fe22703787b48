/** Lazy reading of Protocol Buffers messages. */
import Pbf from 'pbf';

const textDecoder = new TextDecoder();

/** Yields `[fieldNumber, value]`, where a value is a varint or the bytes of a delimited field. */
export function* iterateFields(bytes) {
  const pbf = new Pbf(bytes);
  while (pbf.pos < pbf.length) {
    const header = pbf.readVarint();
    const wireType = header & 0b111;
    if (wireType === Pbf.Varint) yield [header >> 3, pbf.readVarint(true)];
    else if (wireType === Pbf.Bytes) yield [header >> 3, pbf.readBytes()];
    else pbf.skip(header);
  }
}

/** Returns a message's fields by number. Of a repeated field, only the last value remains. */
export function readMessage(bytes) {
  return new Map(iterateFields(bytes));
}

export function decodeText(bytes) {
  return textDecoder.decode(bytes);
}

export function* iterateRepeatedField(bytes, fieldNumber) {
  for (const [number, value] of iterateFields(bytes)) {
    if (number === fieldNumber) yield value;
  }
}

export function decodeZigZag(value) {
  return value % 2 === 1 ? (value + 1) / -2 : value / 2;
}

/** An absent field is an empty list. */
export function readPackedVarints(bytes) {
  const pbf = new Pbf(bytes);
  const values = [];
  while (pbf.pos < pbf.length) values.push(pbf.readVarint());
  return values;
}

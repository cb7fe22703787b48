import { DECLARED_COUNT_RANGE, DOOR_TEXT_FIELDS, parseBottleCount } from '@naveta/rules';
import { toAddressValues } from './addressPin';

const COUNT_STEP = 5;

// After a reset to null, react-hook-form would keep showing a nested field's first value.
const BLANK_DOOR_DETAILS = Object.fromEntries(
  [...DOOR_TEXT_FIELDS, 'phone'].map((name) => [name, '']),
);

export const BLANK_ORDER_VALUES = {
  declaredCount: '',
  ...toAddressValues(),
  note: '',
  doorDetails: BLANK_DOOR_DETAILS,
  pickupHours: null,
  mostlyGlass: false,
  stairsWithoutLift: false,
  bagsOutside: false,
  shouldSaveAddress: false,
};

/** Returns the form values that belong to the home of a saved address or an earlier order. */
export function toHomeValues(address) {
  const { doorDetails, pickupHours, stairsWithoutLift } = address;
  return {
    ...toAddressValues(address),
    doorDetails: doorDetails ?? BLANK_DOOR_DETAILS,
    pickupHours,
    stairsWithoutLift,
  };
}

/** `bagsOutside` is not repeated: it described the bags of that day. */
export function toRepeatValues(order) {
  return {
    ...BLANK_ORDER_VALUES,
    ...toHomeValues(order),
    declaredCount: String(order.declaredCount),
    note: order.note ?? '',
    mostlyGlass: order.mostlyGlass,
  };
}

export function isBlank(value) {
  if (typeof value === 'string') return value.trim() === '';
  if (value && typeof value === 'object') return Object.values(value).every(isBlank);
  return !value;
}

/** Builds the body of POST /orders from validated form `values`. */
export function buildOrderBody(values, { lat, lng, approximate }) {
  const { pin, shouldSaveAddress, declaredCount, doorDetails, ...fields } = values;
  return {
    ...fields,
    declaredCount: parseBottleCount(declaredCount).value,
    doorDetails: isBlank(doorDetails) ? null : doorDetails,
    lat,
    lng,
    approximate,
  };
}

/** Returns the next multiple of the step in `direction` (1 or -1), within the allowed range. */
export function stepBottleCount(typedCount, direction) {
  const { min, max } = DECLARED_COUNT_RANGE;
  const stepCount = (Number.parseInt(typedCount, 10) || 0) / COUNT_STEP;
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return Math.min(Math.max(nextStepCount * COUNT_STEP, min), max);
}

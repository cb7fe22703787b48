/** The free-text door details. `phone` is the only other one. */
export const DOOR_TEXT_FIELDS = ['block', 'stair', 'floor', 'flat', 'intercom'];

export const MAX_SAVED_ADDRESSES = 10;
export const ADDRESS_LABEL_FIELD = { maxLength: 30 };

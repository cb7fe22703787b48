/** The free-text door details. `phone` is the only other one. */
export const DOOR_TEXT_FIELDS = ['block', 'stair', 'floor', 'flat', 'intercom'];

import { MIDDLE_STATUSES } from '../orders/transitions.js';

export const MESSAGE_TEXT_FIELD = { maxLength: 300, required: true, multiline: true };
/** For each party within one claim. */
export const MAX_SENT_MESSAGES = 100;

/** One-tap messages. Only the key is stored, so each party reads it in their own language. */
export const MESSAGE_PHRASES = {
  on_my_way: { roles: ['collector'], en: "I'm on my way", ro: 'Sunt pe drum' },
  ten_minutes_away: { roles: ['collector'], en: '10 minutes away', ro: 'Ajung în 10 minute' },
  at_intercom: { roles: ['collector'], en: "I'm at the intercom", ro: 'Sunt la interfon' },
  running_late: { roles: ['collector'], en: "I'm running late", ro: 'Întârzii puțin' },
  cannot_find_entrance: {
    roles: ['collector'],
    en: "I can't find the entrance",
    ro: 'Nu găsesc intrarea',
  },
  at_home: { roles: ['recycler'], en: "I'm at home", ro: 'Sunt acasă' },
  coming_down: { roles: ['recycler'], en: "I'm coming down", ro: 'Cobor imediat' },
  when_arriving: { roles: ['recycler'], en: 'When will you arrive?', ro: 'Când ajungi?' },
  back_soon: { roles: ['recycler'], en: 'Back in 15 minutes', ro: 'Revin în 15 minute' },
  thank_you: { roles: ['collector', 'recycler'], en: 'Thank you!', ro: 'Mulțumesc!' },
};

export function listPhrases(role) {
  return Object.keys(MESSAGE_PHRASES).filter((key) => MESSAGE_PHRASES[key].roles.includes(role));
}

/** A phrase that this release does not know falls back to `text`. */
export function getMessageText({ phrase, text }, language) {
  return MESSAGE_PHRASES[phrase]?.[language] ?? text;
}

export function canSendMessages({ status }) {
  return MIDDLE_STATUSES.includes(status);
}

export const DOOR_ERRORS = {
  messages_closed: {
    status: 409,
    en: 'Messages can be sent only while the pickup is under way.',
    ro: 'Poți trimite mesaje doar cât timp ridicarea este în desfășurare.',
  },
};

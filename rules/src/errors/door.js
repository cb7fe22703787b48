export const DOOR_ERRORS = {
  block_needs_claim: {
    status: 403,
    en: 'You can block only someone with whom you have had an order.',
    ro: 'Poți bloca doar pe cineva cu care ai avut o comandă.',
  },
  address_not_found: {
    status: 404,
    en: 'This address is no longer saved.',
    ro: 'Această adresă nu mai este salvată.',
  },
  messages_closed: {
    status: 409,
    en: 'Messages can no longer be sent for this order.',
    ro: 'Nu se mai pot trimite mesaje pentru această comandă.',
  },
  rating_needs_completion: {
    status: 409,
    en: 'You can rate an order once it is completed.',
    ro: 'Poți da o notă după ce comanda este finalizată.',
  },
  already_rated: {
    status: 409,
    en: 'You have already rated this order.',
    ro: 'Ai dat deja o notă pentru această comandă.',
  },
  address_limit: {
    status: 422,
    en: 'You already have {{max}} saved addresses. Delete one to add another.',
    ro: 'Ai deja {{max}} adrese salvate. Șterge una ca să adaugi alta.',
  },
  message_limit: {
    status: 422,
    en: 'You have reached the limit of {{max}} messages for this order.',
    ro: 'Ai ajuns la limita de {{max}} de mesaje pentru această comandă.',
  },
  block_limit: {
    status: 422,
    en: 'You have already blocked {{max}} people. Unblock someone in Profile first.',
    ro: 'Ai blocat deja {{max}} de persoane. Mai întâi deblochează pe cineva din Profil.',
  },
  no_collector: {
    status: 422,
    en: 'No collector has claimed this order.',
    ro: 'Niciun colector nu a preluat această comandă.',
  },
  report_window_closed: {
    status: 422,
    en: 'This order ended more than {{days}} days ago. Write to us from Help instead.',
    ro: 'Comanda s-a încheiat acum mai bine de {{days}} de zile. Scrie-ne din Ajutor.',
  },
};

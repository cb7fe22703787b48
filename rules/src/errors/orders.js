export const ORDER_ERRORS = {
  order_not_found: {
    status: 404,
    en: 'This order is no longer available.',
    ro: 'Această comandă nu mai este disponibilă.',
  },
  order_taken: { status: 409, en: 'Order already taken', ro: 'Comanda a fost deja preluată' },
  order_changed: {
    status: 409,
    en: 'This order has changed in the meantime.',
    ro: 'Între timp, această comandă s-a schimbat.',
  },
  claim_ended: {
    status: 409,
    en: 'Your claim on this order has ended.',
    ro: 'Această comandă nu mai este preluată de tine.',
  },
  deletion_blocked_by_orders: {
    status: 422,
    en: 'You still have an order under way. Finish or cancel it, then delete your account.',
    ro: 'Mai ai o comandă în desfășurare. Finalizeaz-o sau anuleaz-o, apoi șterge-ți contul.',
  },
  own_order: {
    status: 422,
    en: 'You cannot claim your own order.',
    ro: 'Nu îți poți prelua propria comandă.',
  },
  outside_romania: {
    status: 422,
    en: 'The pickup address must be in Romania.',
    ro: 'Adresa de ridicare trebuie să fie în România.',
  },
  recycler_role_required: {
    status: 422,
    en: 'Switch to the recycler role to post an order.',
    ro: 'Treci la rolul de reciclator ca să postezi o comandă.',
  },
  collector_role_required: {
    status: 422,
    en: 'Switch to the collector role to claim an order.',
    ro: 'Treci la rolul de colector ca să preiei o comandă.',
  },
  open_order_limit: {
    status: 422,
    en: 'You already have {{max}} open orders. Wait for a collector, or cancel one.',
    ro: 'Ai deja {{max}} comenzi deschise. Așteaptă un colector sau anulează una.',
  },
  claim_limit: {
    status: 422,
    en: 'You already hold {{max}} claimed orders. Pick one up or release it first.',
    ro: 'Ai deja {{max}} comenzi preluate. Mai întâi ridică una sau renunță la ea.',
  },
  release_limit: {
    status: 422,
    en: '{{max}} of your claims were released or expired within 24 hours. You can claim again from {{until, dateTime}}.',
    ro: 'În 24 de ore ai lăsat neridicate {{max}} comenzi preluate. Poți prelua din nou de la {{until, dateTime}}.',
  },
};

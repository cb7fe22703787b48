import { z } from 'zod';

export const systemRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Answers 200 while the database answers, else 503',
    isPublic: true,
    response: z.strictObject({ status: z.literal('ok') }),
    async respond({ sequelize }) {
      await sequelize.authenticate();
      return { status: 'ok' };
    },
  },
  {
    method: 'get',
    path: '/settings',
    summary: 'The support contact, the sign-in providers and the wallet merchant values',
    isPublic: true,
    response: z.looseObject({ supportEmail: z.string() }),
    respond: (context) =>
      Object.assign({}, ...context.features.map((feature) => feature.getPublicSettings?.(context))),
  },
];

import { TEXT_FIELDS, WITHDRAWAL_RANGE, checkAmountRange, parseIban } from '@naveta/rules';
import { z } from 'zod';

import { applyParser, createTextSchema } from '../../http/schemas.js';
import { requestWithdrawal } from './service.js';
import { listWithdrawals, withdrawalSchema } from './view.js';

export const withdrawalRoutes = [
  {
    method: 'post',
    path: '/wallet/withdrawals',
    summary: 'Debits the amount and its fee, and leaves a pending withdrawal for the operator',
    body: z.object({
      amountBani: applyParser(z.int(), (amountBani) =>
        checkAmountRange(amountBani, WITHDRAWAL_RANGE),
      ),
      iban: applyParser(z.string(), parseIban),
      holderName: createTextSchema({ ...TEXT_FIELDS.holderName, required: false })
        .nullish()
        .describe("Defaults to the remembered holder's name, and then to the display name"),
    }),
    status: 201,
    response: withdrawalSchema,
    write: (context, { caller, body }) =>
      requestWithdrawal(context, { ...body, userId: caller.id }),
    async respond(context, { result: id }) {
      const [withdrawal] = await listWithdrawals(context, { id });
      return withdrawal;
    },
  },
];

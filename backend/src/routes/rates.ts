import { quarterSchema } from '@hubmile/core/calendar/quarter';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { parseInput } from '../httpError';
import { getQuarterRates } from '../services/rates';

/** Tax rates are public, so this router needs no session. */
export function createRatesRouter({ dataSource }: ServerContext): Router {
  return Router().get('/:quarter', async (request, response) => {
    response.json(await getQuarterRates(dataSource.manager, parseInput(quarterSchema, request.params.quarter)));
  });
}

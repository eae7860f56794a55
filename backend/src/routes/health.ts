import { Router } from 'express';
import type { ServerContext } from '../context';

export function createHealthRouter({ dataSource }: ServerContext): Router {
  return Router().get('/', async (_request, response) => {
    await dataSource.query('SELECT 1');
    response.json({ status: 'ok' });
  });
}

import * as z from 'zod';
import { feature } from './core/endpoint';

export const system = feature('system', {
  health: {
    summary: 'Whether the server and its database answer',
    method: 'GET',
    path: '/health',
    roles: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
});

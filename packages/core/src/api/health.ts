import { z } from 'zod';
import { defineEndpoint } from './endpoint.ts';

export const getHealthEndpoint = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Check that the server can reach its database',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});

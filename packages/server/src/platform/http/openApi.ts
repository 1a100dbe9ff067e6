import type { OpenAPIHono } from '@hono/zod-openapi';
import type { HttpEnv } from './context';

export function describeApi(app: OpenAPIHono<HttpEnv>): object {
  app.openAPIRegistry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  app.openAPIRegistry.registerComponent('responses', 'Error', {
    description: "The code is stable, and the message is in the user's language. `field` names the input at fault.",
    content: {
      'application/json': {
        schema: {
          type: 'object',
          required: ['code', 'message'],
          properties: { code: { type: 'string' }, message: { type: 'string' }, field: { type: 'string' } },
        },
      },
    },
  });
  return app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Tarazu', version: '1', description: 'Money is in rupees. Days are YYYY-MM-DD, in India.' },
  });
}

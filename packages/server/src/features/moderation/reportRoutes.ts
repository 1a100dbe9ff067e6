import { pageOf } from '@tarazu/domain/input';
import {
  filedReportSchema,
  reportDecisionSchema,
  reportDetailSchema,
  reportInputSchema,
  reportSchema,
  reportsQuerySchema,
} from '@tarazu/domain/moderation';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { decideReport } from './reportDecision';
import { fileReport } from './reportFiling';
import { getReportDetail, listReports } from './reportQueue';

export const reportRoutes = createRouter()
  .openapi(
    route('post', '/reports', allow('signed_in'), {
      summary: 'Report a user, or their trade',
      request: { body: jsonBody(reportInputSchema) },
      responses: jsonReply(filedReportSchema),
    }),
    async (c) => c.json(await fileReport(c.var.platform, c.var.user.id, c.req.valid('json')), 200),
  )
  .openapi(
    route('get', '/reports', allow('admin'), {
      summary: 'Reports',
      request: { query: reportsQuerySchema },
      responses: jsonReply(pageOf(reportSchema)),
    }),
    async (c) => c.json(await listReports(c.var.platform, c.var.user.id, c.req.valid('query')), 200),
  )
  .openapi(
    route('get', '/reports/{id}', allow('admin'), {
      summary: 'One report',
      request: { params: idParams },
      responses: jsonReply(reportDetailSchema),
    }),
    async (c) => c.json(await getReportDetail(c.var.platform, c.var.user.id, c.req.valid('param').id), 200),
  )
  .openapi(
    route('post', '/reports/{id}/decision', allow('admin'), {
      summary: 'Dismiss a report, or uphold it and apply remedies',
      request: { params: idParams, body: jsonBody(reportDecisionSchema) },
      responses: jsonReply(reportSchema),
    }),
    async (c) =>
      c.json(await decideReport(c.var.platform, c.var.user.id, c.req.valid('param').id, c.req.valid('json')), 200),
  );

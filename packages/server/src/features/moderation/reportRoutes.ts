import { pageOf } from '@tarazu/domain/input';
import {
  filedReportSchema,
  reportDecisionSchema,
  reportDetailSchema,
  reportInputSchema,
  reportSchema,
  reportsQuerySchema,
} from '@tarazu/domain/moderation';
import { allow, createRoute, createRouter, idParams, jsonBody, jsonReply } from '#platform/http';
import { decideReport } from './reportDecision';
import { fileReport } from './reportFiling';
import { getReportDetail, listReports } from './reportQueue';

export const reportRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/reports',
      summary: 'Report a user, or their trade',
      ...allow('signed_in'),
      request: { body: jsonBody(reportInputSchema) },
      responses: jsonReply(filedReportSchema),
    }),
    async (c) => c.json(await fileReport(c.var.platform, c.var.user.id, c.req.valid('json')), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/reports',
      summary: 'Reports',
      ...allow('admin'),
      request: { query: reportsQuerySchema },
      responses: jsonReply(pageOf(reportSchema)),
    }),
    async (c) => c.json(await listReports(c.var.platform, c.req.valid('query')), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/reports/{id}',
      summary: 'One report',
      ...allow('admin'),
      request: { params: idParams },
      responses: jsonReply(reportDetailSchema),
    }),
    async (c) => c.json(await getReportDetail(c.var.platform, c.req.valid('param').id), 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/reports/{id}/decision',
      summary: 'Dismiss a report, or uphold it and apply remedies',
      ...allow('admin'),
      request: { params: idParams, body: jsonBody(reportDecisionSchema) },
      responses: jsonReply(reportSchema),
    }),
    async (c) =>
      c.json(await decideReport(c.var.platform, c.var.user.id, c.req.valid('param').id, c.req.valid('json')), 200),
  );

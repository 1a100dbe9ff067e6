import * as z from 'zod';

import {
  analysesQuerySchema,
  analysisChangeSchema,
  analysisSchema,
  analysisTeaserSchema,
  forecastTeaserSchema,
  newAnalysisSchema,
  trackRecordSchema,
} from '@tarazu/domain/content';
import { pageOf } from '@tarazu/domain/input';
import { allow, createRoute, createRouter, idParams, jsonBody, jsonReply } from '#platform/http';
import { getAnalysis, latestForecast, listAnalyses } from './readAnalyses';
import { trackRecord } from './scoring';
import { changeAnalysis, publishAnalysis } from './writeAnalyses';

export const analysisRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/analyses',
      summary: 'Analysis notes and forecasts, newest first; a withdrawn forecast keeps only its figures',
      ...allow('signed_in'),
      request: { query: analysesQuerySchema },
      responses: jsonReply(pageOf(analysisTeaserSchema)),
    }),
    async (c) => c.json(await listAnalyses(c.var.platform, c.req.valid('query'), 'readers'), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/analyses/{id}',
      summary: 'An analysis note or a forecast',
      ...allow('signed_in'),
      request: { params: idParams },
      responses: jsonReply(analysisSchema),
    }),
    async (c) => c.json(await getAnalysis(c.var.platform, c.req.valid('param').id, c.var.user), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/commodities/{id}/forecast',
      summary: "The analysts' latest forecast for a commodity",
      ...allow('signed_in'),
      request: { params: idParams },
      responses: jsonReply(z.object({ forecast: forecastTeaserSchema.nullable() })),
    }),
    async (c) => c.json({ forecast: await latestForecast(c.var.platform, c.req.valid('param').id) }, 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/forecasts/record',
      summary: "How the analysts' forecasts have fared, for one commodity or all",
      ...allow('signed_in'),
      request: { query: analysesQuerySchema.pick({ commodityId: true }) },
      responses: jsonReply(trackRecordSchema),
    }),
    async (c) => c.json(await trackRecord(c.var.platform, c.req.valid('query').commodityId), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/staff/analyses',
      summary: 'All notes and forecasts, unpublished ones too, newest first',
      ...allow('analyst'),
      request: { query: analysesQuerySchema },
      responses: jsonReply(pageOf(analysisTeaserSchema)),
    }),
    async (c) => c.json(await listAnalyses(c.var.platform, c.req.valid('query'), 'staff'), 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/analyses',
      summary: 'Publish an analysis note or a forecast',
      ...allow('analyst'),
      request: { body: jsonBody(newAnalysisSchema) },
      responses: jsonReply(analysisSchema),
    }),
    async (c) => c.json(await publishAnalysis(c.var.platform, c.var.user, c.req.valid('json')), 200),
  )
  .openapi(
    createRoute({
      method: 'patch',
      path: '/analyses/{id}',
      summary: 'Edit, unpublish or publish again a note, or a forecast whose horizon has not passed',
      ...allow('analyst'),
      request: { params: idParams, body: jsonBody(analysisChangeSchema) },
      responses: jsonReply(analysisSchema),
    }),
    async (c) =>
      c.json(await changeAnalysis(c.var.platform, c.var.user, c.req.valid('param').id, c.req.valid('json')), 200),
  );

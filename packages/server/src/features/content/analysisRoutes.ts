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
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { getAnalysis, latestForecast, listAnalyses } from './readAnalyses';
import { trackRecord } from './scoring';
import { changeAnalysis, publishAnalysis } from './writeAnalyses';

export const analysisRoutes = createRouter()
  .openapi(
    route('get', '/analyses', allow('signed_in'), {
      summary: 'Analysis notes and forecasts, newest first; a withdrawn forecast keeps only its figures',
      request: { query: analysesQuerySchema },
      responses: jsonReply(pageOf(analysisTeaserSchema)),
    }),
    async (c) => c.json(await listAnalyses(c.var.platform, c.req.valid('query'), 'readers'), 200),
  )
  .openapi(
    route('get', '/analyses/{id}', allow('signed_in'), {
      summary: 'An analysis note or a forecast',
      request: { params: idParams },
      responses: jsonReply(analysisSchema),
    }),
    async (c) => c.json(await getAnalysis(c.var.platform, c.req.valid('param').id, c.var.user), 200),
  )
  .openapi(
    route('get', '/commodities/{id}/forecast', allow('signed_in'), {
      summary: "The analysts' latest forecast for a commodity",
      request: { params: idParams },
      responses: jsonReply(z.object({ forecast: forecastTeaserSchema.nullable() })),
    }),
    async (c) => c.json({ forecast: await latestForecast(c.var.platform, c.req.valid('param').id) }, 200),
  )
  .openapi(
    route('get', '/forecasts/record', allow('signed_in'), {
      summary: "How the analysts' forecasts have fared, for one commodity or all",
      request: { query: analysesQuerySchema.pick({ commodityId: true }) },
      responses: jsonReply(trackRecordSchema),
    }),
    async (c) => c.json(await trackRecord(c.var.platform, c.req.valid('query').commodityId), 200),
  )
  .openapi(
    route('get', '/staff/analyses', allow('analyst'), {
      summary: 'All notes and forecasts, unpublished ones too, newest first',
      request: { query: analysesQuerySchema },
      responses: jsonReply(pageOf(analysisTeaserSchema)),
    }),
    async (c) => c.json(await listAnalyses(c.var.platform, c.req.valid('query'), 'staff'), 200),
  )
  .openapi(
    route('post', '/analyses', allow('analyst'), {
      summary: 'Publish an analysis note or a forecast',
      request: { body: jsonBody(newAnalysisSchema) },
      responses: jsonReply(analysisSchema),
    }),
    async (c) => c.json(await publishAnalysis(c.var.platform, c.var.user, c.req.valid('json')), 200),
  )
  .openapi(
    route('patch', '/analyses/{id}', allow('analyst'), {
      summary: 'Edit, unpublish or publish again a note, or a forecast whose horizon has not passed',
      request: { params: idParams, body: jsonBody(analysisChangeSchema) },
      responses: jsonReply(analysisSchema),
    }),
    async (c) =>
      c.json(await changeAnalysis(c.var.platform, c.var.user, c.req.valid('param').id, c.req.valid('json')), 200),
  );

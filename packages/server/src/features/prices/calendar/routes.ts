import {
  calendarSchema,
  calendarsQuerySchema,
  closureSchema,
  closuresQuerySchema,
  holidayInputSchema,
  weeklyClosingSchema,
} from '@tarazu/domain/desk';
import { pageOf } from '@tarazu/domain/input';
import { readCatalogue } from '#features/catalogue';
import { todayOn } from '#platform';
import { allow, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { readCalendars } from './calendars';
import { addHoliday, listClosures, removeClosure, setWeeklyClosing } from './closures';

export const calendarRoutes = createRouter()
  .openapi(
    route('get', '/mandi-calendars', allow('signed_in'), {
      summary: 'The weekly closing days and coming holidays of some mandis',
      request: { query: calendarsQuerySchema },
      responses: jsonReply(pageOf(calendarSchema)),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const { mandiIds = [user.place.mandiId ?? ''] } = c.req.valid('query');
      const { mandisById } = await readCatalogue(platform);
      const mandis = mandiIds.flatMap((id) => mandisById.get(id) ?? []);
      const calendars = await readCalendars(platform.db, mandis, todayOn(platform));
      return c.json({ items: [...calendars.values()], nextCursor: null }, 200);
    },
  )
  .openapi(
    route('get', '/closures', allow('reporter'), {
      summary: 'Holidays and weekly closing days',
      request: { query: closuresQuerySchema },
      responses: jsonReply(pageOf(closureSchema)),
    }),
    async (c) => c.json(await listClosures(c.var.platform, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    route('put', '/closures/weekly', allow('reporter'), {
      summary: 'Set the weekly closing days of a mandi, a state or all India',
      request: { body: jsonBody(weeklyClosingSchema) },
      responses: jsonReply(closureSchema),
    }),
    async (c) => c.json(await setWeeklyClosing(c.var.platform, c.var.user, c.req.valid('json')), 200),
  )
  .openapi(
    route('post', '/closures/holidays', allow('reporter'), {
      summary: 'Add a holiday of a mandi, a state or all India',
      request: { body: jsonBody(holidayInputSchema) },
      responses: jsonReply(closureSchema),
    }),
    async (c) => c.json(await addHoliday(c.var.platform, c.var.user, c.req.valid('json')), 200),
  )
  .openapi(
    route('delete', '/closures/{id}', allow('reporter'), {
      summary: 'Remove a holiday or weekly closing days',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await removeClosure(c.var.platform, c.var.user, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );

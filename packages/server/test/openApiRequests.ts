import type { Json } from './client';

export interface Operation {
  method: string;
  path: string;
  /** JSON schemas by where the values go. */
  parts: { path: Json; query: Json; body?: Json };
  mediaType?: string;
}

function objectOf(parameters: Json[], place: string): Json {
  const here = parameters.filter((parameter) => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(here.map(({ name, schema }) => [name, schema])),
    required: here.filter(({ required }) => required).map(({ name }) => name),
  };
}

export function operationsOf(document: Json): Operation[] {
  return Object.entries<Json>(document.paths).flatMap(([path, methods]) =>
    Object.entries<Json>(methods).map(([method, { parameters = [], requestBody }]) => {
      const [mediaType, content] = Object.entries<Json>(requestBody?.content ?? {})[0] ?? [];
      const parts = { path: objectOf(parameters, 'path'), query: objectOf(parameters, 'query'), body: content?.schema };
      return { method: method.toUpperCase(), path, parts, mediaType };
    }),
  );
}

function flatten(schema: Json): Json {
  const pieces: Json[] | undefined = (schema.allOf ?? (schema.oneOf ?? schema.anyOf)?.slice(0, 1))?.map(flatten);
  return (
    pieces?.reduce((a, b) => ({
      ...a,
      properties: { ...a.properties, ...b.properties },
      required: [a.required ?? [], b.required ?? []].flat(),
    })) ?? schema
  );
}

/** The smallest value that the schema accepts. `known` gives real values by field name or by format. */
export function exampleOf(given: Json, known: Record<string, unknown>, name = ''): Json {
  const schema = flatten(given);
  if (schema.enum) return schema.enum[0];
  if (name in known || schema.format in known) return known[name] ?? known[schema.format];
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((field: string) => [field, exampleOf(schema.properties[field], known, field)]),
      );
    case 'array':
      return [exampleOf(schema.items ?? {}, known)];
    case 'integer':
    case 'number':
      return Math.max(1, schema.minimum ?? 1);
    case 'boolean':
      return true;
    default:
      return schema.format === 'uuid' ? crypto.randomUUID() : `text ${crypto.randomUUID().slice(0, 8)}`;
  }
}

/** Copies of the example, each with one of the schema's fields, at any depth, replaced by the value. */
export function withEachField(given: Json, example: Json, known: Record<string, unknown>, value: unknown): Json[] {
  const schema = flatten(given);
  if (schema.items) return [value, ...withEachField(schema.items, example[0], known, value)].map((item) => [item]);
  return Object.entries<Json>(schema.properties ?? {}).flatMap(([name, field]) =>
    [value, ...withEachField(field, exampleOf(field, known, name), known, value)].map((changed) => ({
      ...example,
      [name]: changed,
    })),
  );
}

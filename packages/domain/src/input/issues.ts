import type { TextParams } from '../languages';
import type { MessageCode } from '../messages';

import * as z from 'zod';

import { isMessageCode, Refusal } from '../messages';
import { readTypedNumber } from './typedNumber';

function wrongTypeCode(expected: string, input: unknown): MessageCode {
  if (expected === 'int') return 'number_not_whole';
  if (expected !== 'number') return 'value_invalid';
  // A form hands over the text of a number it could not read, so that the cause can be named.
  const reading = typeof input === 'string' ? readTypedNumber(input) : undefined;
  return reading && 'fault' in reading ? reading.fault : 'number_unreadable';
}

function defaultCode(issue: z.core.$ZodRawIssue): MessageCode {
  if (issue.input == null || issue.input === '') return 'value_required';
  switch (issue.code) {
    case 'invalid_type':
      return wrongTypeCode(issue.expected, issue.input);
    case 'invalid_value':
      return 'choice_invalid';
    case 'too_small':
      if (issue.origin !== 'number') return 'value_too_short';
      return issue.inclusive ? 'number_too_small' : 'number_not_above';
    case 'too_big':
      if (issue.origin === 'string') return 'text_too_long';
      return issue.origin === 'array' ? 'list_too_long' : 'number_too_large';
    default:
      return 'value_invalid';
  }
}

// Every issue's message is one of our codes: the schema's own, given by `rule`, or else one of the above.
z.config({ customError: defaultCode });

function issueParams(issue: z.core.$ZodIssue): TextParams | undefined {
  if (issue.code === 'too_small') return { limit: Number(issue.minimum) };
  if (issue.code === 'too_big') return { limit: Number(issue.maximum) };
  return issue.code === 'custom' ? issue.params : undefined;
}

/** Forms and the server both word a schema's complaint through this, so they say the same thing. */
export function refusalFromIssue(issue: z.core.$ZodIssue): Refusal {
  return new Refusal('invalid', isMessageCode(issue.message) ? issue.message : 'value_invalid', {
    field: issue.path.join('.') || undefined,
    params: issueParams(issue),
  });
}

/** Where only one complaint can be shown, a broken business rule says more than a blank field does. */
export function refusalFromError({ issues }: z.core.$ZodError): Refusal {
  const issue = issues.find(({ code }) => code === 'custom') ?? issues[0];
  return issue ? refusalFromIssue(issue) : new Refusal('invalid', 'value_invalid');
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw refusalFromError(result.error);
  return result.data;
}

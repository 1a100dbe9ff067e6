import * as z from 'zod';

import { nameField } from '../input';
import { STATES } from './states';

export const stateField = z.enum(STATES);

/** Only the shape: the server checks it against the list of districts, which forms need not load. */
export const districtField = nameField;

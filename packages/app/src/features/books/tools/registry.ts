import type { Tool } from './tool';

import { accountantTool } from '../accountant/tool';
import { cashTool } from '../cash/tool';
import { entriesTool } from '../entries/tool';
import { interestTool } from '../interest/tool';
import { lotsTool } from '../lots/tool';
import { saudasTool } from '../saudas/tool';
import { stockTool } from '../stock/tool';
import { summaryTool } from '../summary/tool';

/** In the order of their tabs and links. */
export const TOOLS: Tool[] = [
  lotsTool,
  entriesTool,
  saudasTool,
  cashTool,
  interestTool,
  stockTool,
  // The summary's tab stays last.
  summaryTool,
  accountantTool,
];

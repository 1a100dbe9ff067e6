import type { Tool } from './tool';

import { entriesTool } from '../entries/tool';
import { saudasTool } from '../saudas/tool';
import { summaryTool } from '../summary/tool';

/** In the order of their tabs and links. */
export const TOOLS: Tool[] = [
  entriesTool,
  saudasTool,
  // The summary's tab stays last.
  summaryTool,
];

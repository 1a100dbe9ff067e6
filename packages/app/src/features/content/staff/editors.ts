import type { AnalysisTeaser } from '@tarazu/domain/content';

export const EDITORS = { forecast: 'ForecastEditor', fundamental: 'NoteEditor' } as const;

export function isEditable(analysis: AnalysisTeaser): boolean {
  return analysis.kind === 'fundamental' || !analysis.horizonPassed;
}

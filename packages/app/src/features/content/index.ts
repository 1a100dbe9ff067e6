export { AnalysisNotesSection, ForecastSection } from './CommodityInsights';
export { OutlookSection } from './outlooks/OutlookSection';
export { refreshContent, useCurrentForecast } from '#queries/content';

export { AnalysisNotesSection, ForecastSection } from './CommodityInsights';
export { OutlookSection } from './outlooks/OutlookSection';

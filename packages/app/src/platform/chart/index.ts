/** Fetches and starts all that the chart draws with. Nothing else in the app may import Skia or the chart's code. */
export { loadChart } from './loadChart';

// In a browser the chart is a few kilobytes, so it comes with the screens that show it and costs no further request.
export { loadChart } from '@tarazu/chart';

export { backtest } from './backtest';
export type { BacktestResult } from './backtest';
export { MAX_HORIZON_DAYS } from './model/marketSignals';
export { refreshOutlooksJob } from './refresh';
export { outlooksRoutes } from './routes';

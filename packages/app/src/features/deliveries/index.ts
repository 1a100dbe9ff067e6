export { RunningAccount } from './RunningAccount';
export { SettlementRow, SettlementSheet } from './Settlement';
export { FulfilmentTermsFields, FulfilmentTermsRows, QualityBasisFields } from './Terms';
export { TruckFacts, TruckRow, TruckSum } from './Truck';
export { TruckForm } from './TruckForm';
export { deductionsOf, qualityFacts, settlementInWords, termFacts } from './words';

export * from './codes';
export * from './refusal';
export * from './wording';

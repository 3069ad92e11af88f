// Complete API records with default values. Each builder takes the fields to override.
export * from './catalog';
export * from './customers';
export { createSequentialId } from './defaults';
export * from './queue';
export * from './selling';
export * from './settings';
export * from './shifts';
export * from './sync';
export * from './team';

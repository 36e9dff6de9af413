export * from './api';
export * from './auth';

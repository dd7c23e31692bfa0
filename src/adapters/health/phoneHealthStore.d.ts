export * from './phoneHealthStore.ios';

export * from '../../server/src/testing/people';
export * from './app';
export * from './backend';
export * from './chat';
export * from './device';
export * from './map';
export * from './user';

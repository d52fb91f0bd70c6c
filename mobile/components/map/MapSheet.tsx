export { ResultsSheet as MapSheet } from './ResultsSheet';

import { fileURLToPath } from 'node:url';

// This module and the bundle both sit one folder below server/, so the same relative paths serve both.
const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const paths = {
  migrations: beside('../migrations'),
  data: beside('../data'),
  webApp: beside('../../mobile/dist/web'),
};

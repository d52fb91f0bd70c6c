import type { AllHandlers } from './platform/handlers';
import type { EventHandlers } from './platform/sockets';
import { placeHandlers } from './places/routes';
export const handlers = { ...placeHandlers } as AllHandlers;
export const eventHandlers = {} as EventHandlers;
export const mailKinds = [];
export const timedJobs = [];

import type { Backend } from './environment';

/** This test file's own server, the phone's connection to it, and the model server that it drafts letters with. */
export const { server, network, letterService }: Backend = (globalThis as any).backend;

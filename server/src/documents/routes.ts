import type { Handlers } from '../platform/handlers';
import { listDocuments, removeDocument, uploadDocument } from './documents';

export const documentHandlers = {
  listDocuments: ({ caller, query }, context) => listDocuments(context, caller.id, query),
  uploadDocument: ({ caller, upload }, context) => uploadDocument(context, caller.id, upload.fields.kind, upload.file),
  deleteDocument: ({ caller, params }, context) => removeDocument(context, caller.id, params.id),
} satisfies Handlers;

import { createDocumentStore } from './createDocumentStore';
import { DOCUMENT_SCHEMAS } from './documents';

/** Loads every stored document. Resolves to their stores by name, and whether all were readable. */
export async function openDocuments(onSaveError) {
  const entries = Object.entries(DOCUMENT_SCHEMAS).map(([name, schema]) => [
    name,
    createDocumentStore({ key: `amberfret.${name}`, schema, onSaveError }),
  ]);
  const loadResults = await Promise.all(entries.map(([, store]) => store.load()));
  return { documents: Object.fromEntries(entries), isReadable: loadResults.every(Boolean) };
}

/** Clears everything but the license. */
export function resetUserDocuments(documents) {
  const stores = Object.values(documents).filter((store) => store !== documents.license);
  return Promise.all(stores.map((store) => store.reset()));
}

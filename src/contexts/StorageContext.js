import { t } from 'i18next';
import { createContext, use, useEffect, useState } from 'react';
import { applyLanguage } from '../services/i18n';
import { openDocuments } from '../services/storage/openDocuments';
import { showToast } from '../services/toast';
import { useStore } from './useStore';

const StorageContext = createContext(null);

async function loadDocuments() {
  const { documents, isReadable } = await openDocuments(() =>
    showToast('error', t('common.saveFailed'))
  );
  applyLanguage(documents.preferences.getState().language);
  documents.preferences.subscribe(({ language }) => applyLanguage(language));
  if (!isReadable) showToast('error', t('common.loadFailed'));
  return documents;
}

/** Shows `fallback` until the stored documents have loaded. */
export function StorageProvider({ fallback, children }) {
  const [documents, setDocuments] = useState(null);
  useEffect(() => {
    loadDocuments().then(setDocuments);
  }, []);
  return documents ? <StorageContext value={documents}>{children}</StorageContext> : fallback;
}

/** The document stores by name. */
export const useDocuments = () => use(StorageContext);

/** A document that is an object, as [fields, updateFields]. */
export function useSettingsDocument(name) {
  const store = useDocuments()[name];
  return [useStore(store), store.updateFields];
}

import { createContext, useEffect, useState } from 'react';
import { waitForPaint } from '../utils/waitForPaint';

export const DeferredContext = createContext(null);

/** Loads deferredComponents. React.lazy would hold each screen's first render back by 300 ms. */
export function DeferredProvider({ children }) {
  const [{ components, error }, setResult] = useState({});

  useEffect(() => {
    waitForPaint()
      .then(() => import('./deferredComponents'))
      .then(
        (module) => setResult({ components: module }),
        (reason) => setResult({ error: reason })
      );
  }, []);

  if (error) throw error;
  return (
    <DeferredContext value={components}>
      {children}
      {components && <components.ToastHost />}
    </DeferredContext>
  );
}

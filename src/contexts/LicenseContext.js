import NetInfo from '@react-native-community/netinfo';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { createLicenseService } from '../services/createLicenseService';
import { useDocuments } from './StorageContext';
import { useStore } from './useStore';

const LicenseContext = createContext(null);

// The reachability check would contact a third-party server every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function LicenseProvider({ billing, tokenStore, children }) {
  const { license } = useDocuments();
  const isVip = useStore(license, (state) => state.vip);
  /** Null until the system has told. */
  const [isOnline, setIsOnline] = useState(null);
  const [service] = useState(() =>
    billing ? createLicenseService({ billing, tokenStore, license }) : null
  );

  useEffect(() => NetInfo.addEventListener(({ isConnected }) => setIsOnline(isConnected)), []);
  useEffect(() => {
    if (isOnline) service?.verifyLicense();
  }, [isOnline, service]);

  const value = useMemo(
    () => ({ isVip, isOnline, service, isLocked: (item) => item.vipOnly && !isVip }),
    [isVip, isOnline, service]
  );
  return <LicenseContext value={value}>{children}</LicenseContext>;
}

/** `isLocked(item)` gates guitars, scales, chords and lessons. `service` is null without a store. */
export const useLicense = () => use(LicenseContext);

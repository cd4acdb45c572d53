import { useLayoutEffect, useRef, useState } from 'react';
import { useLicense } from '../contexts/LicenseContext';
import { useRecordingServices } from '../contexts/RecordingsContext';
import { createAdPresenter } from '../services/createAdPresenter';

/** Returns the handler for the navigation container's state changes. */
export function useAdsBetweenScreens(adSlot, navigationRef) {
  const license = useLicense();
  const { recorder } = useRecordingServices();
  const licenseRef = useRef(license);

  useLayoutEffect(() => {
    licenseRef.current = license;
  });

  const [offerAd] = useState(() =>
    createAdPresenter(adSlot, () => ({
      isVip: licenseRef.current.isVip,
      isOnline: licenseRef.current.isOnline,
      isRecording: recorder.state.getState().isRecording,
      routeName: navigationRef.getCurrentRoute()?.name,
    }))
  );
  return offerAd;
}

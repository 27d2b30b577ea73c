import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../components/use-announcement.js';
import { useLiveReading } from './use-live-reading.js';

/** Has the screen reader say each change of recording state. Idle at launch is no change. */
export const useStatusAnnouncements = (status) => {
  const { t } = useTranslation();
  const stall = useLiveReading((live) => live.stall);
  const [hasRecorded, setHasRecorded] = useState(false);
  if (status !== 'idle' && !hasRecorded) setHasRecorded(true);
  useAnnouncement(hasRecorded && t(`map.status.${stall ?? status}`));
};

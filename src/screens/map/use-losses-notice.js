import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import { useAnnouncement } from '../../components/use-announcement.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { useAppStore, useFormat, useServices } from '../../context/ServicesContext.js';
import { useColors } from '../../context/ThemeContext.js';
import { useBatterySettings } from './use-open-settings.js';

/** Each stretch of this recording that has no points: when, for how long, and why. */
export const useLossesNotice = () => {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const batterySettings = useBatterySettings();
  const losses = useAppStore('recorder', (recorder) => recorder.losses);
  const [onDismiss] = useBusyAction(useServices().recorder.dismissLosses);
  const title = losses.length > 0 && t('recorder.losses.title', { count: losses.length });
  useAnnouncement(title);

  if (!title) return null;
  return {
    tone: 'warning',
    title,
    children: losses.map(({ fromMs, lengthS, cause }) => (
      <AppText key={fromMs} variant="secondary" color={colors.text}>
        {t('recorder.losses.line', {
          length: format.durationInWords(lengthS),
          time: format.time(fromMs),
          cause: t(`recorder.losses.causes.${cause}`),
        })}
      </AppText>
    )),
    onDismiss,
    ...(losses.some(({ cause }) => cause === 'noSignal') && batterySettings),
  };
};

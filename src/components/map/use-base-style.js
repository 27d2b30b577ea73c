import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mapColors } from '../../config/theme.js';
import { useMapKit } from '../../context/MapContext.js';
import { useAppStore, useServices } from '../../context/ServicesContext.js';

const STYLE_TIMEOUT_MS = 10_000;

// A map with no style draws no overlays either, so this one needs nothing from the network.
const PLAIN_STYLE = {
  version: 8,
  name: 'plain',
  sources: {},
  layers: [{ id: 'plain', type: 'background', paint: { 'background-color': mapColors.plain } }],
};

/** The user's map style or, with a `notice` that says why, a plain background in its place. */
export const useBaseStyle = () => {
  const { t } = useTranslation();
  const { appState } = useServices().adapters;
  const styleId = useAppStore('preferences', ({ settings }) => settings.mapStyle);
  const { style, credits } = useMapKit().mapStyles[styleId];
  const [attempt, setAttempt] = useState({ styleId, status: 'loading' });
  if (attempt.styleId !== styleId) setAttempt({ styleId, status: 'loading' });
  const status = style ? attempt.status : 'missingKey';

  useEffect(() => {
    if (status === 'loading') {
      const timer = setTimeout(() => setAttempt({ styleId, status: 'failed' }), STYLE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
    if (status !== 'failed') return undefined;
    // The signal may be back by the time the phone is next taken out.
    return appState.subscribe((isForeground) => {
      if (isForeground) setAttempt({ styleId, status: 'loading' });
    });
  }, [appState, status, styleId]);

  // The plain style reports its own loading too, which says nothing about the chosen one.
  const settle = (outcome) =>
    setAttempt((now) => (now.status === 'loading' ? { ...now, status: outcome } : now));

  const problem = ['failed', 'missingKey'].includes(status) ? status : null;
  const name = t(`map.styles.names.${styleId}`);
  return {
    // The first credit is OpenStreetMap's, whose public points may still be drawn.
    credits: problem ? credits.slice(0, 1) : credits,
    notice: problem && {
      icon: 'map-outline',
      message: t(`map.styleProblems.${problem}`, { name }),
      actionLabel: problem === 'failed' && t('map.reloadStyle'),
      onAction: () => setAttempt({ styleId, status: 'loading' }),
    },
    briefNote: problem && t('map.styleProblems.brief', { name }),
    mapStyle: problem ? PLAIN_STYLE : style,
    onLoad: () => settle('loaded'),
    onError: () => settle('failed'),
  };
};

import { useRead } from '../../../components/use-read.js';
import { useServices } from '../../../context/ServicesContext.js';
import { TOPICS } from '../../../rules/topics.js';

/** What checks have found in the published part of a `cut`: null if none, undefined until known. */
export const useFindings = (cut) => {
  const { mapCheck } = useServices();
  const { trace, plan } = cut ?? {};
  const { data } = useRead(
    [...TOPICS.mapCheck(trace?.id), trace?.trackKey, trace?.trim, plan?.ranges],
    async () => trace && { trackKey: trace.trackKey, findings: await mapCheck.read(trace) },
  );
  return data && data.trackKey === trace?.trackKey ? data.findings : undefined;
};

export const describeFindings = (t, format, { stretches, unchecked }) => {
  if (stretches.length > 0) {
    const lengthM = stretches.reduce((sumM, stretch) => sumM + stretch.lengthM, 0);
    return t('mapCheck.found', { length: formatStretch(format, lengthM) });
  }
  return unchecked ? t('mapCheck.nothingFoundInPart') : t('mapCheck.nothingFound');
};

export const formatStretch = (format, lengthM) =>
  lengthM < 1000 ? format.length(lengthM) : format.distance(lengthM);

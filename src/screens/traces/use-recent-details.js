import { useRead } from '../../components/use-read.js';
import { useServices } from '../../context/ServicesContext.js';

const NOTHING_RECENT = { descriptions: [], tags: [] };

/** Read once, so that what is being typed is not offered back as a suggestion. */
export const useRecentDetails = () => {
  const { traces } = useServices();
  return useRead(['recentDetails'], traces.recentDetails).data ?? NOTHING_RECENT;
};

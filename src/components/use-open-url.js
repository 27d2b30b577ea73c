import { useServices } from '../context/ServicesContext.js';
import { useBusyAction } from './use-busy-action.js';

/** Returns a function that opens a web page, and shows a toast if the phone cannot. */
export const useOpenUrl = () => {
  const { adapters } = useServices();
  const [openUrl] = useBusyAction((url) => adapters.openUrl(url));
  return openUrl;
};

import { useEffect, useEffectEvent } from 'react';
import { useServices, useToast } from '../../context/ServicesContext.js';

/** Keeps `unsaved`, an `{ original, draft }` or null, if the session ends under the editor. */
export const useKeepDraft = (unsaved) => {
  const { auth, zoneDraft } = useServices();
  const toast = useToast();
  const handleAuthChange = useEffectEvent(({ account }) => {
    if (!account && unsaved) zoneDraft.keep(unsaved).catch(toast.showError);
  });
  useEffect(() => auth.state.subscribe(handleAuthChange), [auth]);
};

/** The `listeners` of the screen that sign-in leads to. They open the editor on a kept draft. */
export const useReopenDraft = () => {
  const { zoneDraft } = useServices();
  const toast = useToast();
  return ({ navigation }) => ({
    focus: async () => {
      const kept = await zoneDraft.take().catch(toast.showError);
      if (kept) navigation.navigate('ZoneEditor', { kept });
    },
  });
};

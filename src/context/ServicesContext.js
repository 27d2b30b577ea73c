import { QueryClientProvider } from '@tanstack/react-query';
import { DEFAULT_SETTINGS } from '@treadline/contract/settings.js';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { describeError } from '../rules/app-error.js';
import { createFormat } from '../rules/format.js';
import { createAppStore } from '../stores/app-store.js';
import { createReadCache } from '../stores/read-cache.js';
import { createToastStore } from '../stores/toast-store.js';

const ServicesContext = createContext(null);
const FormatContext = createContext(null);

const wholeState = (state) => state;

/** Hands the screens the services in use. A new owner gets new screens, stores and reads. */
export const ServicesProvider = ({ runtime: { scope, changes }, children }) => {
  const services = useStore(scope);
  const { adapters, reportError, ownerId } = services;
  const toastStore = useMemo(() => createToastStore(adapters), [adapters]);
  const provided = useMemo(
    () => ({
      services,
      toastStore,
      appStore: createAppStore(services),
      readCache: createReadCache({ changes, appState: adapters.appState, reportError }),
    }),
    [services, toastStore, changes, adapters, reportError],
  );
  const { appStore, readCache } = provided;
  const units = useStore(
    appStore.state,
    (all) => (all.preferences?.settings ?? DEFAULT_SETTINGS).units,
  );
  const { language, region } = useStore(appStore.state, (all) => all.language);
  const format = useMemo(
    () => createFormat({ units, language, region }),
    [units, language, region],
  );

  useEffect(() => appStore.connect(), [appStore]);
  useEffect(() => readCache.connect(), [readCache]);
  useEffect(() => toastStore.connect(), [toastStore]);

  return (
    <ServicesContext value={provided}>
      <QueryClientProvider key={ownerId} client={readCache.client}>
        <FormatContext value={format}>
          <I18nextProvider i18n={services.language.i18n}>{children}</I18nextProvider>
        </FormatContext>
      </QueryClientProvider>
    </ServicesContext>
  );
};

const useProvided = (context) => {
  const provided = useContext(context);
  if (!provided) throw new Error('This hook needs a ServicesProvider above it.');
  return provided;
};

export const useServices = () => useProvided(ServicesContext).services;

/** A part of one service's state. The selector picks a value; it must not build a new one. */
export const useAppStore = (serviceName, selector = wholeState) =>
  useStore(useProvided(ServicesContext).appStore.state, (all) => selector(all[serviceName]));

/** The writers of src/rules/format.js, in the user's units, language and region. */
export const useFormat = () => useProvided(FormatContext);

export const useToastStore = () => useProvided(ServicesContext).toastStore;

export const useToast = () => {
  const { services, toastStore } = useProvided(ServicesContext);
  return useMemo(() => {
    const say = (text, error) => {
      toastStore.show({ text, error });
      AccessibilityInfo.announceForAccessibility(text);
    };
    return {
      show: (text) => say(text),
      showError: (error) => {
        services.reportError(error);
        say(describeError(services.language.i18n.t, error), error);
      },
      withdraw: toastStore.withdraw,
    };
  }, [services, toastStore]);
};

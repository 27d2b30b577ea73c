import { createContext, useContext, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { describeError } from '../rules/app-error.js';
import { createFormat } from '../rules/format.js';
import { createAppStore } from '../stores/app-store.js';
import { createToastStore } from '../stores/toast-store.js';

const ServicesContext = createContext(null);
const FormatContext = createContext(null);

const wholeState = (state) => state;

export const ServicesProvider = ({ services, children }) => {
  const provided = useMemo(
    () => ({
      services,
      appStore: createAppStore(services),
      toastStore: createToastStore(services.adapters),
    }),
    [services],
  );
  const { appStore, toastStore } = provided;
  const units = useStore(appStore.state, (all) => all.preferences.settings.units);
  const language = useStore(appStore.state, (all) => all.language.language);
  const format = useMemo(() => createFormat({ units, language }), [units, language]);

  useEffect(() => appStore.connect(), [appStore]);
  useEffect(() => toastStore.connect(), [toastStore]);

  return (
    <ServicesContext value={provided}>
      <FormatContext value={format}>
        <I18nextProvider i18n={services.language.i18n}>{children}</I18nextProvider>
      </FormatContext>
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

/** The writers of src/rules/format.js, in the user's units and language. */
export const useFormat = () => useProvided(FormatContext);

export const useToastStore = () => useProvided(ServicesContext).toastStore;

export const useToast = () => {
  const { services, toastStore } = useProvided(ServicesContext);
  return useMemo(() => {
    const say = (text, isError) => {
      toastStore.show({ text, isError });
      AccessibilityInfo.announceForAccessibility(text);
    };
    return {
      show: (text) => say(text, false),
      showError: (error) => say(describeError(services.language.i18n.t, error), true),
    };
  }, [services, toastStore]);
};

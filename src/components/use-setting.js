import { useAppStore, useServices, useToast } from '../context/ServicesContext.js';

/** The `value` and `onChange` props of the control for one setting. A failed save is a toast. */
export const useSetting = (name) => {
  const { preferences } = useServices();
  const toast = useToast();
  return {
    value: useAppStore('preferences', ({ settings }) => settings[name]),
    onChange: (value) => preferences.changeSettings({ [name]: value }).catch(toast.showError),
  };
};

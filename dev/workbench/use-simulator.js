import { useStore } from 'zustand';

/** The simulator's state, and `bind(name)`: the props that tie a control to one of its values. */
export const useSimulator = (simulator) => {
  const state = useStore(simulator.state);
  const bind = (name) => ({
    value: state[name],
    onChange: (value) => simulator.set({ [name]: value }),
  });
  return { ...state, bind };
};

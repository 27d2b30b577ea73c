/**
 * The system's side of local notifications, on a simulated clock. Call `showDue` when time has
 * passed. `onShown` gets each alert as it sounds, and `onTray` those that are on show.
 */
export const createAlertSystem = (
  { nowMs, onShown = () => {}, onTray, areRefused = () => false },
  saved = [],
) => {
  const waiting = new Map(saved);
  const tray = new Map();

  const showDue = () => {
    for (const [id, alert] of waiting) {
      if (alert.dueMs > nowMs()) continue;
      waiting.delete(id);
      if (areRefused()) continue;
      onShown(alert);
      onTray([...tray.set(id, alert).values()]);
    }
  };

  const adapter = {
    prepare: async () => {},
    schedule: async (id, texts, delayMs) => {
      waiting.set(id, { id, ...texts, dueMs: nowMs() + Math.max(0, delayMs) });
    },
    withdraw: async (id) => {
      waiting.delete(id);
      if (tray.delete(id)) onTray([...tray.values()]);
    },
    isWaiting: async (id) => waiting.has(id),
    areRefused: async () => areRefused(),
  };

  return { adapter, showDue, save: () => [...waiting] };
};

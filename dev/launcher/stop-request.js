const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PARENT_CHECK_MS = 250;

/** Resolves once the developer has asked to stop. Later signals cannot cut the clean-up short. */
export const whenAskedToStop = () =>
  new Promise((resolve) => {
    for (const signal of SIGNALS) process.on(signal, resolve);

    // npm passes a signal on to its shell only, and Debian's dies without passing it on to us.
    if (!process.env.npm_lifecycle_event) return;
    const shellId = process.ppid;
    setInterval(() => process.ppid !== shellId && resolve(), PARENT_CHECK_MS).unref();
  });

import { createStore } from 'zustand/vanilla';
import { createAuth } from './account/auth.js';
import { createTransport } from './account/transport.js';
import { createAccountServices } from './create-account-services.js';
import { createDisplay } from './display.js';
import { createErrorReporter } from './error-reports.js';
import { createPhoneFiles } from './files/phone-files.js';
import { createLanguage } from './language.js';
import { once } from './once.js';
import { createPosition } from './recorder/position.js';
import { createTraceStorage } from './storage/trace-storage.js';
import { failInterruptedUploads } from './upload/interrupted-uploads.js';

/**
 * Builds what lasts as long as the process. Call it once: on the phone, the screens and the
 * location task share the result.
 *
 * `scope` is a store of the services in use: those built here and, while the phone has an owner,
 * that account's. Its state is replaced when the owner changes.
 *
 * @param {{ config: object, adapters: import('./adapters.js').Adapters }} parts
 */
export const createServices = ({ config, adapters }) => {
  const { appState, authorize, clock, crashReports, deviceLanguages, fetch, files } = adapters;
  const { diskReserve, keyValue, location, openDatabase, secrets } = adapters;
  const { attachmentFiles, deviceRegion, randomUUID } = adapters;
  let account = null;

  const reportError = createErrorReporter({ crashReports });
  const storage = createTraceStorage({
    attachmentFiles,
    randomUUID,
    openDatabase,
    diskReserve,
    reportError,
  });
  const { attachments } = storage;
  const phoneFiles = createPhoneFiles({ files });
  const language = createLanguage({ keyValue, deviceLanguages, deviceRegion });
  const display = createDisplay({ keyValue });
  const position = createPosition({ location, appState, clock, keyValue });
  const transport = createTransport({ config, fetch, files });
  const auth = createAuth({
    config,
    authorize,
    transport,
    keyValue,
    secrets,
    crashReports,
    beforeOwnerChange: () => account?.services.recorder.stop({ sparesMarkers: true }),
  });

  const processServices = { config, adapters, reportError, language, display, position, auth };
  const scope = createStore(() => ({ ...processServices, ownerId: null }));

  auth.state.subscribe(({ ownerId }, previous) => {
    if (ownerId === previous.ownerId) return;
    account?.close();
    const shared = { ...processServices, storage, attachments, phoneFiles, transport };
    account = ownerId === null ? null : createAccountServices(ownerId, shared);
    scope.setState({ ...processServices, ownerId, ...account?.services }, true);
  });

  // This holds up every read, so it waits until no screen is showing.
  appState.subscribe(
    (isForeground) => isForeground || storage.removeStaleCopies().catch(reportError),
  );

  // Clearing up after a kill is safe only before any new work has begun, so no step runs twice.
  const findOwner = once(auth.start);
  const findLanguage = once(language.start);
  const startUpSteps = [
    findOwner,
    findLanguage,
    display.start,
    once(storage.sweepUp),
    once(() => failInterruptedUploads({ storage, clock })),
    once(attachments.deleteLoose),
    once(phoneFiles.clearLeftovers),
    once(position.start),
  ];

  return {
    scope,
    changes: storage.changes,
    /** Resolves once the process and its owner's account are ready. Call it as often as you like. */
    start: async () => {
      for (const step of startUpSteps) await step();
      await account?.start();
    },
    /** The location task's entry. The system may call it in a process that shows no screen. */
    receiveFixes: async (fixes) => {
      await findOwner();
      // For alerts, which are better in the phone's language than not at all.
      await findLanguage().catch(reportError);
      await (account ? account.services.recorder.receiveFixes(fixes) : location.stopUpdates());
    },
  };
};

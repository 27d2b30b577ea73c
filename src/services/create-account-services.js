import { createBackendClient } from './account/backend-client.js';
import { createLateZones } from './account/late-zones.js';
import { createPreferences } from './account/preferences.js';
import { createReplicaStorage } from './account/replica-storage.js';
import { createSync } from './account/sync.js';
import { createZoneDraft } from './account/zone-draft.js';
import { createBackupAttachments } from './files/backup-attachments.js';
import { createBackup } from './files/backup.js';
import { createEditorExport } from './files/editor-export.js';
import { createExporter } from './files/exporter.js';
import { createImporter } from './files/importer.js';
import { createJourneyCopies } from './files/journey-copies.js';
import { createJourneyImport } from './files/journey-import.js';
import { createOnlineImports } from './files/online-imports.js';
import { createPacing } from './files/pacer.js';
import { createRestoreOver } from './files/restore-over.js';
import { createRestore } from './files/restore.js';
import { createTraceToGpx } from './files/trace-to-gpx.js';
import { createHeading } from './map/heading.js';
import { createMapCheck } from './map/map-check.js';
import { createMapServer } from './map/map-server.js';
import { createOsmMap } from './map/osm-map.js';
import { createOwnTraces } from './map/own-traces.js';
import { createLastArea } from './nearby/last-area.js';
import { createNearby } from './nearby/nearby.js';
import { createOwnUploads } from './nearby/own-uploads.js';
import { once } from './once.js';
import { createGpsSwitch } from './recorder/gps-switch.js';
import { createListening } from './recorder/listening.js';
import { createTraceInserter } from './recorder/new-trace.js';
import { createPocketAlerts } from './recorder/pocket-alerts.js';
import { createRecorder } from './recorder/recorder.js';
import { createEnds } from './traces/ends.js';
import { createFrequentPlaces } from './traces/frequent-places.js';
import { createLibrary } from './traces/library.js';
import { createMarkers } from './traces/markers.js';
import { createPublishing } from './traces/publishing.js';
import { createReview } from './traces/review.js';
import { createShownZones } from './traces/shown-zones.js';
import { createSpot } from './traces/spot.js';
import { createTraces } from './traces/traces.js';
import { createZoneCleanup } from './traces/zone-cleanup.js';
import { createOnlineTraces } from './upload/online-traces.js';
import { createTraceSender } from './upload/trace-sender.js';
import { createUploadLog } from './upload/upload-log.js';
import { createUploader } from './upload/uploader.js';

/**
 * Builds the services of one account, on top of the process's. None of them asks who is signed in:
 * each works for `ownerId` until `close` aborts their signal. A rejected token closes nothing.
 */
export const createAccountServices = (
  ownerId,
  {
    config,
    adapters,
    reportError,
    language,
    display,
    position,
    auth,
    storage,
    attachments,
    phoneFiles,
    transport,
  },
) => {
  const { appState, clock, compass, fetch, haptics, keepAwake, keyValue, location, randomUUID } =
    adapters;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const startPacing = createPacing({ signal, clock });

  const backend = createBackendClient({ signal, auth, transport });
  const replica = createReplicaStorage({ ownerId, signal, keyValue, randomUUID });
  const onSynced = () => lateZones.apply();
  const sync = createSync({ signal, auth, backend, replica, appState, onSynced, reportError });
  const onEdit = sync.syncInBackground;
  const preferences = createPreferences({ replica, keyValue, randomUUID, onEdit, reportError });

  const traces = createTraces({ ownerId, storage, preferences, randomUUID });
  const markers = createMarkers({
    ownerId,
    storage,
    attachments,
    preferences,
    haptics,
    randomUUID,
  });
  const review = createReview({ storage, startPacing });
  const publishing = createPublishing({ storage, preferences });
  const ends = createEnds({ ownerId, storage, preferences, traces });
  const frequentPlaces = createFrequentPlaces({
    ownerId,
    storage,
    preferences,
    keyValue,
    language,
  });

  const gps = createGpsSwitch({ location, position, appState, keepAwake, language, display });
  const recorder = createRecorder({
    ownerId,
    signal,
    storage,
    preferences,
    position,
    appState,
    clock,
    reportError,
    listening: createListening({ gps, position, appState, clock }),
    alerts: createPocketAlerts({ alerts: adapters.alerts, appState, clock, language, reportError }),
    insertNewTrace: createTraceInserter({
      ownerId,
      storage,
      preferences,
      language,
      clock,
      randomUUID,
    }),
  });
  const spot = createSpot({ position, preferences, recorder, markers, clock, signal });
  const zoneCleanup = createZoneCleanup({ ownerId, storage, recorder });
  const lateZones = createLateZones({ replica, zoneCleanup, reportError });
  const zoneDraft = createZoneDraft({ ownerId, keyValue });

  const traceToGpx = createTraceToGpx({ traces, language });
  const noteShownZones = createShownZones({ preferences, publishing });
  const exporter = createExporter({
    language,
    sync,
    traces,
    review,
    noteShownZones,
    publishing,
    phoneFiles,
    traceToGpx,
    startPacing,
  });
  const journeyCopies = createJourneyCopies({ ownerId, storage, randomUUID, reportError });
  const importJourneys = createJourneyImport({ preferences, traces, journeyCopies, clock });
  const backupAttachments = createBackupAttachments({ attachments });
  const restoreOver = createRestoreOver({ storage });
  const restore = createRestore({ ownerId, preferences, traces, restoreOver, backupAttachments });
  const backup = createBackup({
    backupAttachments,
    traces,
    markers,
    phoneFiles,
    traceToGpx,
    startPacing,
    reportError,
  });

  const uploadLog = createUploadLog({ ownerId, storage, publishing, clock, randomUUID });
  const onlineTraces = createOnlineTraces({
    config,
    auth,
    backend,
    traces,
    uploadLog,
    clock,
    reportError,
  });
  const library = createLibrary({ ownerId, storage, traces, startPacing });
  const onlineImports = createOnlineImports({
    ownerId,
    storage,
    preferences,
    sync,
    library,
    onlineTraces,
  });
  const onImported = () => onlineImports.check().then(onlineTraces.refresh).catch(reportError);
  const importer = createImporter({
    phoneFiles,
    importJourneys,
    restore,
    lateZones,
    startPacing,
    onImported,
  });
  const send = createTraceSender({
    onlineImports,
    backend,
    preferences,
    sync,
    traces,
    exporter,
    uploadLog,
    clock,
  });
  const uploader = createUploader({ signal, traces, uploadLog, send, noteShownZones, reportError });
  const lastArea = createLastArea({ ownerId, storage });
  const nearby = createNearby({ signal, backend, lastArea, reportError });
  const ownUploads = createOwnUploads({ auth, storage, traces });

  const mapServer = createMapServer({ config, fetch });
  const heading = createHeading({ compass, appState, position });
  const ownTraces = createOwnTraces({ ownerId, storage, startPacing });
  const mapCheck = createMapCheck({
    config,
    clock,
    storage,
    sync,
    traces,
    review,
    publishing,
    startPacing,
    noteShownZones,
    osmMap: createOsmMap({ signal, config, fetch, clock }),
  });
  const editorExport = createEditorExport({
    language,
    mapCheck,
    markers,
    attachments,
    phoneFiles,
    traceToGpx,
    startPacing,
  });

  return {
    services: {
      backend,
      sync,
      preferences,
      traces,
      markers,
      review,
      publishing,
      recorder,
      spot,
      ends,
      frequentPlaces,
      zoneCleanup,
      lateZones,
      zoneDraft,
      exporter,
      editorExport,
      importer,
      backup,
      uploader,
      onlineTraces,
      onlineImports,
      library,
      nearby,
      ownUploads,
      mapServer,
      heading,
      ownTraces,
      mapCheck,
    },
    start: once(async () => {
      await preferences.start();
      await recorder.start();
      sync.start();
      onlineTraces.start();
      lateZones.apply();
    }),
    close: () => lifetime.abort(),
  };
};

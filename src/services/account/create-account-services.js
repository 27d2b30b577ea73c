import { createAuth } from './auth.js';
import { createBackendClient } from './backend-client.js';
import { createPreferences } from './preferences.js';
import { createReplicaStorage } from './replica-storage.js';
import { createSync } from './sync.js';
import { createTransport } from './transport.js';

/** The services that follow who is signed in, in the order in which they start. */
export const createAccountServices = (parts) => {
  const transport = createTransport(parts);
  const replicas = createReplicaStorage(parts);

  const beforeOwnerChange = async (nextOwnerId) => {
    await parts.beforeOwnerChange(nextOwnerId);
    // Read ahead, so that the Map never opens on the defaults. Preferences reports a failure.
    if (nextOwnerId !== null) await replicas.read(nextOwnerId).catch(() => {});
  };

  const auth = createAuth({ ...parts, transport, beforeOwnerChange });
  const backend = createBackendClient({ auth, transport });
  const sync = createSync({ ...parts, auth, backend, replicas });
  const onEdit = sync.syncInBackground;
  const preferences = createPreferences({ ...parts, auth, replicas, onEdit });

  const deleteServerData = async () => {
    await sync.eraseServerCopy();
    await auth.signOutLocally();
  };

  return { auth: { ...auth, deleteServerData }, backend, preferences, sync };
};

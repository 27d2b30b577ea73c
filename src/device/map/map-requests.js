import { LogManager, TransformRequestManager } from '@maplibre/maplibre-react-native';

import { userAgentOf } from '../../config/user-agent.js';

/** Call it before the first map is shown. */
export const prepareMapRequests = (config) => {
  // OpenStreetMap's tile servers block a library's default User-Agent.
  TransformRequestManager.addHeader({
    id: 'user-agent',
    name: 'User-Agent',
    value: userAgentOf(config),
  });
  // Messages about failed requests name tiles, and a tile is a position.
  LogManager.setLogLevel('error');
  LogManager.onLog(() => true);
};

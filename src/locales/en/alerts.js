export default {
  channel: 'Recording alerts',
  refused: {
    title: 'Notifications are off',
    consequence: 'Allow them, to be warned when a recording stops.',
  },
  stopped: {
    title: 'Recording has stopped',
    body: 'Treadline is getting no positions. Open it to carry on.',
  },
  paused: {
    title: 'Your trace is still paused',
    body: 'Open Treadline and tap Resume before you set off.',
  },
  trouble: {
    title: 'Nothing is being saved',
    causes: {
      waitingForGps: 'There has been no GPS signal for two minutes. Open sky helps.',
      lowAccuracy: 'The GPS is less accurate than your filter allows. Open sky helps.',
      approximateOnly: 'Allow precise location, then come back to Treadline.',
      locationOff: 'Switch location on, then come back to Treadline.',
      permissionWithdrawn: 'Allow location again, then come back to Treadline.',
      whileUsingOnly: 'Come back to Treadline to carry on. It may use location only while open.',
      gpsStopped: 'Come back to Treadline: the GPS can start only while it is open.',
      storageFull: 'Storage is full. Free some space, and recording carries on.',
      storageFailed: 'The phone’s storage is not responding. Treadline keeps trying.',
      zonesUnreadable: 'Your zones cannot be read. Unlock the phone and open Treadline.',
      appFault: 'Something went wrong in Treadline. Earlier points are safe.',
    },
  },
};

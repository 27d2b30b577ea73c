export default {
  zonesNeeded: 'Your exclusion zones have not arrived on this phone yet. Go online and try again.',
  notArrived: {
    title: 'Your zones have not arrived',
    message:
      'Zones from your other devices are not known here yet. When they arrive, what was recorded inside them is erased.',
    short: 'Not arrived yet',
  },
  arrived: 'Your zones have arrived, and what was recorded inside them is erased: {{things}}.',
  overLimit_one:
    'Some zones are only on this phone, because an account syncs at most {{limit}}. Delete {{count}} zone to sync them.',
  overLimit_other:
    'Some zones are only on this phone, because an account syncs at most {{limit}}. Delete {{count}} zones to sync them.',
  refused_one:
    'The server did not take {{count}} change. It applies on this phone, and is offered again at each sync.',
  refused_other:
    'The server did not take {{count}} changes. They apply on this phone, and are offered again at each sync.',
  erasure: {
    done: 'Your data was deleted from the server.',
    notDone: 'Your server data was not deleted. You can try again in Settings.',
    unknown:
      'No answer came, so it is not known whether your server data was deleted. Treadline will say when it finds out.',
    unknownForGood:
      'It is not known whether your server data was deleted. To be sure, sign in and delete it again.',
  },
  hidesLess_one:
    'Nothing was sent: a sync changed “{{name}}”, so {{count}} more point would be public. Check the map, then try again.',
  hidesLess_other:
    'Nothing was sent: a sync changed “{{name}}”, so {{count}} more points would be public. Check the map, then try again.',
};

export default {
  title: 'Exclusion Zones',
  purpose:
    'Recording pauses inside a zone, and nothing from it is uploaded or shared. To add one elsewhere, long-press the map.',
  add: 'Add zone at my location',
  unnamed: 'Unnamed zone',
  radiusOf: '{{radius}} radius',
  circleOff: 'No publishing circle',
  empty: {
    title: 'No exclusion zones yet',
    message:
      'Recording pauses inside a zone, so your home stays off the map. Add one where you are, or long-press the map.',
  },
  remove: {
    action: 'Delete {{name}}',
    title: 'Delete “{{name}}”?',
    message:
      'This place will be recorded again on all your devices, and no longer cut from what you upload or share.',
  },
  editor: {
    newTitle: 'New zone',
    editTitle: 'Edit zone',
    map: 'Map of the zone',
    locating: 'Finding your location…',
    placeHint: 'Tap the map to place the zone',
    moveHint: 'Tap the map to move the zone',
    useLocation: 'Move to my location',
    useCentre: 'Move to the middle of the map',
    name: 'Name',
    defaultName: 'Zone {{number}}',
    nameTooLong: 'Use at most {{limit}} characters.',
    checkName: 'Not saved. Shorten the name first.',
    radius: 'Radius',
    checkRadius: 'Not saved. Correct the radius first.',
    circle: 'Publishing circle',
    circleOn:
      'Uploads also leave out the wider, off-centre dashed circle, so your traces do not point to the middle.',
    circleOff: 'Uploads stop at the zone’s edge. A few such traces can give away its middle.',
    saved: 'Zone saved',
  },
  discard: {
    newTitle: 'Discard this zone?',
    newMessage: 'It is not saved, so it does not protect this place yet.',
    changesMessage: 'The zone will stay as it was.',
  },
  erase: {
    title: 'Erase what this zone covers?',
    points_one: '{{number}} point',
    points_other: '{{number}} points',
    markers_one: '{{number}} marker',
    markers_other: '{{number}} markers',
    both: '{{points}} and {{markers}}',
    found_one: '“{{name}}” is saved. It covers {{things}} of {{number}} trace on this phone.',
    found_other: '“{{name}}” is saved. It covers {{things}} of {{number}} traces on this phone.',
    consequence:
      'Either way, new uploads and shared files leave them out. Erasing cannot be undone, and deletes a trace that lies wholly inside.',
    uploaded_one: '{{count}} uploaded trace crosses this zone',
    uploaded_other: '{{count}} uploaded traces cross this zone',
    more: '…and {{count}} more',
    removeOnline: 'Uploaded copies must be removed on openstreetmap.org.',
    keep: 'Keep',
    confirm: 'Erase',
    progress: 'Erasing…',
    done: 'Erased what was stored inside “{{name}}”.',
  },
  unreadable:
    'Your zones and settings could not be read. Until they can be, nothing is recorded or uploaded.',
  tooMany: 'An account can have {{limit}} zones. Delete one first.',
};

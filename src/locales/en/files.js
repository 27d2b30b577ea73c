export default {
  importGpx: 'Import GPX',
  cancelled: 'Cancelled.',
  accountChanged: 'Stopped, because the account was signed out.',
  export: {
    allInCircle:
      'Nothing is left to publish: this trace lies in or near your zone “{{zone}}”. To publish any part outside the zone, edit the zone and switch off its publishing circle.',
    allInZone: 'Nothing is left to publish: this trace lies inside your zone “{{zone}}”.',
    tooFewPoints: 'Nothing is left to publish: no part of this trace has two points in a row.',
    needsSync:
      'This phone has not fetched your exclusion zones yet. Connect to the internet, then share again.',
    cannotWrite: 'The file could not be written. Free some storage space and try again.',
    cannotShare: 'The phone could not share the file. Try again.',
  },
  import: {
    cannotRead: 'The file could not be opened. Save it to this phone and try again.',
    empty: 'This file is empty.',
    notGpx: 'This is not a GPX file. Choose a .gpx, .gpx.gz or .zip file.',
    notUtf8:
      'This file is not GPX in UTF-8 text. If it is a GPX file, save it as UTF-8 and try again.',
    cutOff: 'This file is cut off: it ends before its GPX does. Export or download it again.',
    malformed: 'This GPX file is damaged: its XML is malformed near line {{line}}.',
    badPosition:
      'The point on line {{line}} has no valid position (“{{value}}”). It needs lat and lon in decimal degrees, such as 51.5.',
    badElevation:
      'The elevation “{{value}}” on line {{line}} is not a plain number of metres, such as 1250.5.',
    badTime:
      'The time “{{value}}” on line {{line}} is not a date and time such as 2026-05-01T08:30:00Z.',
    noTrack:
      'This file has no track points with a time. Planned routes and waypoints alone cannot go to OpenStreetMap.',
    noTimes:
      'No point in this file has a time, so it cannot go to OpenStreetMap. Export the recorded activity, not a planned route.',
    onePoint: 'This file has only one point with a time. A trace needs at least two.',
    allInZones: 'This track lies inside your exclusion zones, so nothing was stored.',
    tooManyPoints:
      'This file has more than {{limit, number}} points, the limit for one trace. Split it into smaller files.',
    tooManyWaypoints:
      'This file has more than {{limit, number}} waypoints, the limit for one trace.',
    tooLarge: 'This GPX file is larger than the limit of {{limit, number}} GB.',
    tooManyFiles: 'This zip holds more than the limit of {{limit, number}} files.',
    packedTooTightly:
      'This archive unpacks to more than {{limit}} times its size, which is over the limit. If you trust it, unpack it first.',
    damagedArchive: 'This archive is cut off or damaged. Export or download it again.',
    encrypted: 'This zip needs a password. Unpack it first, then import its GPX files.',
    unknownPacking:
      'This zip is compressed in a way that Treadline cannot read. Unpack it first, then import its GPX files.',
    noGpxInArchive: 'This zip holds no GPX files.',
    damagedBackup: 'This backup file was changed or damaged after it was made.',
    newerBackup:
      'This backup comes from a newer version of Treadline. Update the app to restore it.',
  },
  result: {
    importing: 'Importing',
    reading: 'Reading points',
    failed: 'Could not import',
    nothingNew: 'Already imported',
    imported_one: 'Imported 1 trace',
    imported_other: 'Imported {{count, number}} traces',
    oneTrace: '“{{name}}” is now in your traces, with {{count, number}} points.',
    severalTraces: 'They are now in your traces, with {{count, number}} points in all.',
    duplicates_one: '1 trace is already on this phone, so it was not added again.',
    duplicates_other:
      '{{count, number}} traces are already on this phone, so they were not added again.',
    untimed_one: '1 point with no time was left out. OpenStreetMap takes only timed points.',
    untimed_other:
      '{{count, number}} points with no time were left out. OpenStreetMap takes only timed points.',
    inZones_one: '1 point inside your exclusion zones was left out.',
    inZones_other: '{{count, number}} points inside your exclusion zones were left out.',
    fileFailed: '{{name}} was not imported',
    moreFailed_one: '1 more file was not imported.',
    moreFailed_other: '{{count, number}} more files were not imported.',
  },
  backup: {
    title: 'Backup',
    purpose:
      'Your traces are stored only on this phone. Export them as one zip of GPX files, and restore it on a new phone.',
    uncut:
      'A backup is uncut: it holds trimmed ends, markers and all points stored in or near your zones. Keep it private.',
    recording: 'The trace being recorded is not included until you stop it.',
    exportAll: 'Export all',
    restore: 'Restore',
    writing: 'Writing the backup',
    nothing: 'There are no traces to back up yet.',
    done_one: 'The backup holds 1 trace. Keep a copy somewhere other than this phone.',
    done_other:
      'The backup holds {{count, number}} traces. Keep a copy somewhere other than this phone.',
  },
};

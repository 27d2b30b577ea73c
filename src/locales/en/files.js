export default {
  importGpx: 'Import GPX',
  cancelled: 'Cancelled.',
  accountChanged: 'Stopped, because the account was signed out.',
  export: {
    allInCircle:
      'Nothing is left to publish: this trace lies in or near your zone “{{zone}}”. To publish any part outside the zone, edit the zone and switch off its extra margin.',
    allInZone: 'Nothing is left to publish: this trace lies inside your zone “{{zone}}”.',
    tooFewPoints: 'Nothing is left to publish: no part of this trace has two points in a row.',
    cannotWrite: 'The file could not be written. Free some storage space and try again.',
    cannotShare: 'The phone could not share the file. Try again.',
  },
  import: {
    cannotRead: 'The file could not be opened. Save it to this phone and try again.',
    empty: 'This file is empty.',
    notGpx:
      'This is not a GPX file. Export or convert it to GPX first: Treadline reads .gpx, .gpx.gz and zips of them.',
    wrongEncoding:
      'This file says that its text is {{encoding}}, but it is not. Export it again, or correct the encoding on its first line.',
    unknownEncoding:
      'This file is in “{{encoding}}”, an encoding that Treadline does not know. Export it as UTF-8.',
    tooDeep: 'This file’s XML is nested deeper than the limit of {{limit}} levels.',
    tooLong:
      'Near line {{line}}, a text and the tags around it pass the limit of {{limit, number}} characters.',
    cutOff: 'This file is cut off before its track begins. Export or download it again.',
    malformed: 'This GPX file is damaged: it cannot be read near line {{line}}.',
    badPosition:
      'The point on line {{line}} has no valid position (“{{value}}”). It needs lat and lon in decimal degrees, such as 51.5.',
    badTime:
      'The time “{{value}}” on line {{line}} is not a date and time such as 2026-05-01T08:30:00Z.',
    noTrack:
      'This file has no track points with a time. Planned routes and waypoints alone cannot go to OpenStreetMap.',
    noTimes:
      'No point in this file has a time, so it cannot go to OpenStreetMap. Export the recorded activity, not a planned route.',
    madeUpTimes:
      'The times in this file cannot be true, so it cannot go to OpenStreetMap. Export the recorded activity, not a planned route.',
    noPositions: 'This file’s points are at 0, 0, which loggers write while they have no position.',
    onePoint: 'This file has only one usable point with a time. A trace needs at least two.',
    allInZones: 'This track lies inside your exclusion zones, so nothing was stored.',
    tooManyPoints:
      'This file has more than {{limit, number}} points, the limit for one trace. Split it into smaller files.',
    tooManyWaypoints:
      'This file has more than {{limit, number}} waypoints, the limit for one trace.',
    tooManyOutings:
      'This file has more than the limit of {{limit, number}} outings. Split it into smaller files.',
    attachmentTooLarge: 'A photo or voice note here is larger than the limit of {{limit}} MB.',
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
    stopped: 'Import stopped',
    nothingAdded: 'Nothing was added.',
    left: 'The import stopped when you left. Traces added: {{number, number}}.',
    nothingNew: 'Already imported',
    imported_one: 'Imported 1 trace',
    imported_other: 'Imported {{count, number}} traces',
    oneTrace: '“{{name}}” is now in your traces, with {{count, number}} points.',
    severalTraces: 'They are now in your traces, with {{count, number}} points in all.',
    completed_one: '1 trace that you had in part now has all of its points.',
    completed_other: '{{count, number}} traces that you had in part now have all of their points.',
    duplicates_one: '1 trace is already on this phone, so it was not added again.',
    duplicates_other:
      '{{count, number}} traces are already on this phone, so they were not added again.',
    unread_one: '1 file was not finished. Import again to get the rest; nothing comes twice.',
    unread_other:
      '{{count, number}} files were not finished. Import again to get the rest; nothing comes twice.',
    shorterCopies: 'The file has more points than your copy',
    shorterCopiesHint: 'Your copy was kept. To have the file’s, delete yours and import again.',
    leftOut: 'Left out',
    counts: {
      inZoneCount: 'Points in your exclusion zones',
      untimedCount: 'Points with no time',
      wrongTimeCount: 'Points with a wrong time',
      noPositionCount: 'Points with no position',
      spikeCount: 'Points far off the track',
      noHeightCount: 'False heights of 0',
      missingFileCount: 'Photos and voice notes missing from the backup',
    },
    flawed: 'Imported in part',
    flaws: {
      cutOff: 'It is cut off. Every whole point before the cut was kept.',
      damaged: 'It is damaged near line {{line}}. The rest was kept.',
      position:
        'Points with an unreadable position: {{count, number}}. The first is “{{value}}”, on line {{line}}.',
      time: 'Points with an unreadable time: {{count, number}}. The first is “{{value}}”, on line {{line}}.',
      elevation:
        'Unreadable heights: {{count, number}}. The first is “{{value}}”, on line {{line}}.',
    },
    notImported_one: '1 file was not imported',
    notImported_other: '{{count, number}} files were not imported',
    showTraces: 'Show my traces',
    showMore: 'Show more',
  },
  backup: {
    title: 'Backup',
    purpose:
      'Your traces are stored only on this phone. Export them as one zip of GPX files, and restore it on a new phone.',
    warning: {
      title: 'Keep this backup private',
      message:
        'It is complete: it also holds what uploads hide, such as trimmed ends, markers and points in or near your zones.',
      confirm: 'Export',
    },
    recording: 'The trace being recorded is not included until you stop it.',
    exportAll: 'Export all',
    restore: 'Restore',
    writing: 'Writing the backup',
    cancelled: 'Cancelled. No backup was made.',
    left: 'No backup was made, because you left before it was finished.',
    nothing: 'There are no traces to back up yet.',
    noneReadable: 'None of your traces could be read, so no backup was made.',
    leftOut_one: '1 trace could not be read, and is not in the backup',
    leftOut_other: '{{count, number}} traces could not be read, and are not in the backup',
    done_one: 'The backup holds 1 trace. Keep a copy somewhere other than this phone.',
    done_other:
      'The backup holds {{count, number}} traces. Keep a copy somewhere other than this phone.',
  },
};

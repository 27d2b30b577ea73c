export default {
  title: 'Nearby traces',
  mapLabel: 'Map of public traces',
  loading: 'Loading nearby traces…',
  tooLarge: {
    title: 'Zoom in to load traces',
    message: 'Public traces load for an area up to about the size of a city.',
    action: 'Zoom in',
  },
  empty: {
    title: 'No public traces here',
    message: 'Move the map to look elsewhere, or be the first to record one.',
  },
  summary: {
    title: 'In this view',
    complete_one: '{{points}} point loaded',
    complete_other: 'All {{points}} points loaded',
    loading: 'Loading… {{points}} points so far',
    partial: 'Only the newest {{points}} points',
    full: 'Only the newest {{points}} points. A closer view may find others.',
    loadMore: 'Load more',
  },
  partialNotice: 'Showing only the newest traces',
  trace: {
    contributorAndDate: '{{user}} · {{date}}',
    lengthHere: '{{distance}} in this area',
    points_one: '{{points}} point in this area',
    points_other: '{{points}} points in this area',
    open: 'View on OpenStreetMap',
    titles: {
      identifiable: 'Untitled trace',
      trackable: 'Unnamed trace',
      anonymous: 'Anonymous points',
    },
    whyNoPage: {
      identifiable: 'OpenStreetMap gave no page for this trace.',
      trackable: 'It was shared without a name, so it has no page on OpenStreetMap.',
      anonymous: 'These were shared with no name, time or order, so they form no line.',
    },
  },
  errors: {
    failed: 'Could not load nearby traces',
    notUpdated: 'Showing traces loaded earlier',
    busy: 'The server is busy. Try again in a minute.',
    osmDown: 'OpenStreetMap is not answering. Try again later.',
  },
};

export default {
  published: {
    title: 'As published',
    contents: 'A GPX file that hides what an upload hides. No photos or voice notes.',
  },
  editor: {
    title: 'For my editor',
    contents:
      'A zip for JOSM with the track, tagged markers, photos and voice notes. Unzip it first.',
    warning: 'It includes your private places, so keep it to yourself.',
  },
  leavesOut: 'Leaves out {{points}} and {{markers}}.',
  leavesOutNothing: 'Leaves out no points or markers.',
  points_one: '{{count, number}} point',
  points_other: '{{count, number}} points',
  markers_one: '{{count, number}} marker',
  markers_other: '{{count, number}} markers',
};

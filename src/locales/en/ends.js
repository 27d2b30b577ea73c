export default {
  exposed: {
    both: 'This trace’s start and end will be published.',
    start: 'This trace’s start will be published.',
    end: 'This trace’s end will be published.',
    several_one: 'The start or end of {{count}} trace will be published.',
    several_other: 'The start or end of {{count}} traces will be published.',
  },
  hide: 'Hide the ends',
  hidden: 'The ends are hidden.',
  undo: 'Undo',
  preview: {
    hint: 'The dotted parts stay on this phone. This suits a place that you visited once; for one that you often go to, add an exclusion zone.',
    online: 'A copy that is already on OpenStreetMap does not change.',
    start: '{{length}} off the start',
    end: '{{length}} off the end',
    tooShort: 'Too short: nothing would be left, so it stays as it is.',
    more_one: 'And {{count}} more trace',
    more_other: 'And {{count}} more traces',
    confirm_one: 'Trim this trace',
    confirm_other: 'Trim {{count}} traces',
  },
  place: {
    title: 'Hide a place that you often visit?',
    start:
      '“{{name}}” starts where {{others}} of your other traces start or end. If that is a home or a workplace, an exclusion zone keeps it out of this upload and all later ones.',
    end: '“{{name}}” ends where {{others}} of your other traces start or end. If that is a home or a workplace, an exclusion zone keeps it out of this upload and all later ones.',
    hide: 'Hide it and upload',
    publish: 'Publish it',
    zoneName: 'Private place',
  },
  here: {
    offer:
      'Starting from home? An exclusion zone keeps the place where you stand out of your traces.',
    hide: 'Hide this place',
    done: 'Exclusion zone added. Recording goes on once you leave it.',
  },
};

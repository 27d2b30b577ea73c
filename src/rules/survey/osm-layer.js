import { MAX_TAG_LENGTH } from '@treadline/contract/own-presets.js';
import { shorten } from '../gpx/limits.js';
import { GPX_CREATOR } from '../gpx/writer.js';
import { attributeText } from '../gpx/xml-text.js';
import { markerTags } from './describe-marker.js';

const tagsWithNote = (marker) => {
  const tags = markerTags(marker);
  const note = [tags.note, marker.note.trim()].filter(Boolean).join('\n');
  return Object.entries({ ...tags, ...(note && { note: shorten(note, MAX_TAG_LENGTH) }) });
};

const writeTag = ([key, value]) =>
  `  <tag k="${attributeText(key)}" v="${attributeText(value)}"/>\n`;

// A negative id tells an editor that the node is not in OpenStreetMap.
const writeNode = ({ marker: { lat, lon }, tags }, index) =>
  `<node id="${-1 - index}" lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">\n` +
  `${tags.map(writeTag).join('')}</node>\n`;

/** The markers that have tags or a note, as a layer to copy from. JOSM refuses to upload it. */
export const writeOsmLayer = (markers) => {
  const nodes = markers
    .map((marker) => ({ marker, tags: tagsWithNote(marker) }))
    .filter(({ tags }) => tags.length > 0);
  return (
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    `<osm version="0.6" generator="${GPX_CREATOR}" upload="never">\n` +
    `${nodes.map(writeNode).join('')}</osm>\n`
  );
};

import { useState } from 'react';
import { usePresetChoices } from '../../../components/markers/use-preset-choices.js';
import CaptureBar from './CaptureBar.js';
import HouseNumberPad from './HouseNumberPad.js';
import PresetPanel from './PresetPanel.js';
import SavedBar from './SavedBar.js';

/**
 * The Map's capture controls: the `bar`, a `panel` that takes the place of the figures while a tool
 * is in use, and the `confirmation` of what it saved. `markers` is what `useMarkers` gives. A
 * marker is looked up in their stored list, so nothing says "saved" of one that has been erased.
 */
export const useCapture = (traceId, markers) => {
  const choices = usePresetChoices();
  const [latestTool, setTool] = useState(null);
  if (!traceId) return {};

  const tool = latestTool?.traceId === traceId ? latestTool : {};
  const marker = tool.markerId && markers.list.findLast(({ id }) => id === tool.markerId);
  const close = () => setTool(null);
  const bar = <CaptureBar traceId={traceId} onTool={setTool} />;

  if (tool.name === 'numbers') {
    const street = { traceId, markers: markers.list, opening: tool };
    return { bar, panel: <HouseNumberPad {...street} onClose={close} /> };
  }
  if (!marker) return { bar };

  const confirm = () => setTool((now) => (now === tool ? { ...tool, name: 'saved' } : now));
  const edit = (startsWith) => {
    confirm();
    markers.open(marker, startsWith);
  };
  const shared = { marker, onEdit: edit, onClose: close };
  return tool.name === 'saved'
    ? { bar, confirmation: <SavedBar key={marker.id} {...shared} /> }
    : {
        bar,
        panel: (
          <PresetPanel
            key={marker.id}
            traceId={traceId}
            choices={choices}
            onDone={confirm}
            {...shared}
          />
        ),
      };
};

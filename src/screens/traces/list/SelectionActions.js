import DeleteSelection from './DeleteSelection.js';
import ShareSelection from './ShareSelection.js';

const SelectionActions = ({ selection }) =>
  selection.traces.length > 0 && (
    <>
      <ShareSelection traces={selection.traces} />
      <DeleteSelection traces={selection.traces} onDeleted={selection.end} />
    </>
  );

export default SelectionActions;

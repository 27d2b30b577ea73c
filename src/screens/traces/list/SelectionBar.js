import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { awaitsUpload } from '../../../rules/upload-holds.js';
import DescribeSheet, { needsDescribing } from '../DescribeSheet.js';
import { useExposedEnds } from '../ends/use-exposed-ends.js';
import { usePlaceQuestion } from '../ends/use-place-question.js';
import SelectionTools from './SelectionTools.js';

/** Pinned under the list while traces are being chosen. Upload takes those that await it. */
const SelectionBar = ({ selection, onUpload }) => {
  const { t } = useTranslation();
  const [isDescribing, setIsDescribing] = useState(false);
  const waiting = selection.traces.filter(awaitsUpload);
  const count = waiting.length;
  const traceIds = waiting.map(({ id }) => id);
  const { endsNote, endsSheet } = useExposedEnds(traceIds);
  const { askAboutPlaces, placeDialog } = usePlaceQuestion();

  const [upload, isAsking] = useBusyAction(async () => {
    setIsDescribing(false);
    if (await askAboutPlaces(traceIds)) await onUpload(waiting);
  });

  const handleDescribed = (described) => {
    selection.renew(described);
    upload();
  };

  return (
    <>
      {count > 0 && endsNote}
      <SelectionTools selection={selection} />
      <Button
        icon="cloud-upload-outline"
        label={count > 0 ? t('traces.select.upload', { count }) : t('traces.upload.action')}
        disabled={count === 0}
        isBusy={isAsking}
        onPress={waiting.some(needsDescribing) ? () => setIsDescribing(true) : upload}
      />
      {isDescribing && (
        <DescribeSheet
          canDropWords
          traces={waiting}
          onDescribed={handleDescribed}
          onClose={() => setIsDescribing(false)}
        />
      )}
      {endsSheet}
      {placeDialog}
    </>
  );
};

export default SelectionBar;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import Dialog from '../../../components/Dialog.js';
import { useServices } from '../../../context/ServicesContext.js';

/**
 * Asks about each place where several traces start or end. Render `placeDialog`, and upload only if
 * `askAboutPlaces(traceIds)` resolves to true.
 */
export const usePlaceQuestion = () => {
  const { t } = useTranslation();
  const { frequentPlaces, traces } = useServices();
  const [question, setQuestion] = useState(null);

  const askAboutPlaces = async (traceIds) => {
    const end = await frequentPlaces.findUnanswered(traceIds);
    if (!end) return true;
    const { name } = await traces.get(end.traceId);
    const choice = await new Promise((answer) => setQuestion({ ...end, name, answer }));
    setQuestion(null);
    if (choice === 'cancel') return false;
    await (choice === 'hide'
      ? frequentPlaces.hide(end.place)
      : frequentPlaces.allowPublishing(end));
    return askAboutPlaces(traceIds);
  };

  const placeDialog = question && (
    <Dialog
      visible
      icon="shield-outline"
      title={t('ends.place.title')}
      message={t(`ends.place.${question.side}`, {
        name: question.name,
        others: question.traceCount - 1,
      })}
      onClose={() => question.answer('cancel')}
      footer={
        <>
          <Button label={t('ends.place.hide')} onPress={() => question.answer('hide')} />
          <Button
            variant="secondary"
            label={t('ends.place.publish')}
            onPress={() => question.answer('publish')}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => question.answer('cancel')}
          />
        </>
      }
    />
  );

  return { askAboutPlaces, placeDialog };
};

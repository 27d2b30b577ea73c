import { splitTags } from '@treadline/contract/trace-details.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useToast } from '../../../context/ServicesContext.js';
import { fieldErrors } from '../field-errors.js';

/** A trace's description, tags and visibility as typed. Each change is saved at once. */
export const useDetailsForm = (trace) => {
  const { t } = useTranslation();
  const { traces } = useServices();
  const toast = useToast();
  const [fields, setFields] = useState({
    description: trace.description,
    tags: trace.tags.join(', '),
    visibility: trace.visibility,
  });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const errors = fieldErrors(t, fields);

  const save = (values) => traces.update(trace.id, { ...values, tags: splitTags(values.tags) });

  const change = (patch) => {
    const next = { ...fields, ...patch };
    setFields(next);
    save(next).catch(toast.showError);
  };

  /** Resolves to the first field at fault, if any. It saves again, in case an earlier save failed. */
  const submit = async () => {
    setWasSubmitted(true);
    await save(fields);
    return Object.keys(errors)[0];
  };

  // An empty description is no fault until the user tries to upload.
  const isDescriptionDue = wasSubmitted || fields.description.trim() !== '';
  const shownErrors = { ...errors, description: isDescriptionDue ? errors.description : undefined };
  return { fields, errors: shownErrors, change, submit };
};

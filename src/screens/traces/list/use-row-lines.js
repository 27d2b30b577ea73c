import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/ServicesContext.js';
import { defaultTraceName } from '../../../rules/trace-name.js';
import { LANGUAGES } from '../../../services/language.js';

/** "2027-01-14T06:38:00Z" and "10293847" have no word in them. */
const WORD = /[a-z]{2}|[^ -~]/i;

/**
 * A row leads with what tells its trace from the others: a name that someone chose, else the
 * description, else when it was. The name and the date always show, once each.
 */
export const useRowLines = (trace) => {
  const { i18n } = useTranslation();
  const format = useFormat();
  const { name, keptStartedAt: startedAt } = trace;
  const sent = trace.remoteId !== null && trace.receipts[0]?.details;
  const description = (sent || trace).description.trim() || null;

  const isDefault = LANGUAGES.some(
    (language) => name === defaultTraceName(i18n.getFixedT(language), startedAt),
  );
  const when = isDefault ? format.weekdayTime(startedAt) : format.dateTime(startedAt);
  if (!isDefault && WORD.test(name)) return { lead: name, description, aside: when };
  return description
    ? { lead: description, aside: `${name} · ${when}` }
    : { lead: when, aside: name };
};

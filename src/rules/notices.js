const URGENCIES = { error: 2, warning: 1 };

const urgencyOf = ({ tone }) => URGENCIES[tone] ?? 0;

/** The notices that apply, errors first and then warnings. Those of one tone keep their order. */
export const byUrgency = (notices) =>
  notices.filter(Boolean).sort((a, b) => urgencyOf(b) - urgencyOf(a));

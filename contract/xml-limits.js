// An XML parser holds every open element, with its attributes, and all that it has read since the
// last tag. These limits bound that memory wherever GPX is read.

export const MAX_XML_DEPTH = 100;
export const MAX_HELD_XML_CHARACTERS = 2_000_000;

/** Follows how many characters a parser holds. A position counts from the start of its text. */
export const createHeldXmlCounter = () => {
  const heldAtDepth = [0];
  let tagEnd = 0;
  return {
    noteOpenTag: (depth, position) => {
      heldAtDepth[depth] = (heldAtDepth[depth - 1] ?? 0) + position - tagEnd;
      tagEnd = position;
    },
    isOverLimit: (depth, position) =>
      (heldAtDepth[depth] ?? 0) + position - tagEnd > MAX_HELD_XML_CHARACTERS,
  };
};

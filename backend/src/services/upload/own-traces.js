/** Tells a user what OpenStreetMap holds of theirs. It changes nothing, here or there. */
export const createOwnTraces = ({ osm, uploadModel }) => ({
  list: async ({ userId, osmToken }) => {
    // An upload can begin or end while OpenStreetMap answers, so the records are read on both sides.
    const before = await uploadModel.listRecords(userId);
    const listed = await osm.listTraces(osmToken);
    const after = await uploadModel.listRecords(userId);

    const withReceiptId = (trace) => {
      const record = after.get(trace.fileName);
      const isSameTrace = record && (record.remoteId ?? trace.remoteId) === trace.remoteId;
      return { ...trace, receiptId: isSameTrace ? record.receiptId : null };
    };

    const describeUnlisted = ({ fileName, remoteId, receiptId, mayArrive }) => {
      if (before.get(fileName)?.remoteId) return { fileName, remoteId, receiptId, status: 'gone' };
      const isInDoubt = remoteId || mayArrive || before.get(fileName)?.mayArrive;
      return isInDoubt ? { fileName, status: 'mayArrive' } : [];
    };

    const listedNames = new Set(listed.map(({ fileName }) => fileName));
    return {
      traces: listed.map(withReceiptId),
      unlisted: [...after.values()]
        .filter(({ fileName }) => !listedNames.has(fileName))
        .flatMap(describeUnlisted),
    };
  },
});

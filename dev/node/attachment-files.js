/** Photos and voice notes in `phone.attachments`, a Map. A full disk leaves half a file behind. */
export const createAttachmentFiles = (phone) => ({
  write: (name, bytes) => {
    const isFull = phone.broken.has('attachments');
    phone.attachments.set(name, isFull ? bytes.slice(0, bytes.length / 2) : bytes);
    if (isFull) throw new Error('No space left on device');
  },
  read: (name) => phone.attachments.get(name) ?? null,
  remove: (name) => void phone.attachments.delete(name),
  uriOf: (name) => `file:///attachments/${name}`,
});

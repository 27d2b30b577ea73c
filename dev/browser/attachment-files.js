const unlessMissing = (error) => {
  if (error.name !== 'NotFoundError') throw error;
  return null;
};

const folder = () => navigator.storage.getDirectory();
const open = async (name, options) => (await folder()).getFileHandle(name, options);
const fileNamed = async (name) => (await open(name)).getFile();

/** Photos and voice notes, in the site's private file system. */
export const attachmentFiles = {
  write: async (name, bytes) => {
    const stream = await (await open(name, { create: true })).createWritable();
    await stream.write(bytes);
    await stream.close();
  },
  read: (name) =>
    fileNamed(name).then(async (file) => new Uint8Array(await file.arrayBuffer()), unlessMissing),
  remove: async (name) => (await folder()).removeEntry(name).catch(unlessMissing),
  uriOf: async (name) => URL.createObjectURL(await fileNamed(name)),
};

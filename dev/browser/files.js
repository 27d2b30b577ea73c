const lend = (file) => ({
  name: file.name,
  sizeBytes: file.size,
  read: async (offsetBytes, lengthBytes) =>
    new Uint8Array(await file.slice(offsetBytes, offsetBytes + lengthBytes).arrayBuffer()),
  release: async () => {},
});

const pick = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
    input.addEventListener('change', () => resolve([...input.files].map(lend)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

/** Dropping files on the page stands for "Open with". */
const createDropTarget = () => {
  const dropped = [];
  let listener = null;
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    if (dropped.push(...event.dataTransfer.files) > 0) listener?.();
  });
  return {
    watchOpened: (onOpened) => {
      listener = onOpened;
      if (dropped.length > 0) onOpened();
      return () => void (listener = null);
    },
    takeOpened: async () => dropped.splice(0).map(lend),
  };
};

// Blobs live outside the JavaScript heap, as a phone's files do.
const createTemporary = async (name) => {
  let parts = [];
  return {
    name,
    append: async (content) => void parts.push(new Blob([content])),
    remove: async () => void (parts = []),
    toBlob: (type) => new Blob(parts, { type }),
  };
};

const share = async (file, { mimeType }) => {
  const href = URL.createObjectURL(file.toBlob(mimeType));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
};

const toForm = (file, { parameters = {}, fieldName, mimeType }) => {
  const form = new FormData();
  Object.entries(parameters).forEach(([name, value]) => form.append(name, value));
  form.append(fieldName, file.toBlob(mimeType), file.name);
  return form;
};

/** Sharing is a download. An upload breaks off when the simulated phone goes offline. */
export const createFiles = ({ simulatorState }) => {
  const upload = (file, url, { headers = {}, onProgress, signal, ...fields }) =>
    new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      if (simulatorState.getState().isOffline) throw new TypeError('Network request failed');
      const request = new XMLHttpRequest();
      const unsubscribe = simulatorState.subscribe(({ isOffline }) => isOffline && request.abort());
      signal?.addEventListener('abort', () => request.abort());
      request.upload.addEventListener('progress', ({ loaded, total }) =>
        onProgress?.({ sentBytes: loaded, totalBytes: total }),
      );
      request.addEventListener('loadend', () => {
        unsubscribe();
        if (request.status > 0) resolve({ status: request.status, body: request.responseText });
        else reject(new TypeError('Network request failed'));
      });
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.send(toForm(file, fields));
    });

  return {
    createTemporary,
    clearTemporary: async () => {},
    share,
    pick,
    upload,
    ...createDropTarget(),
  };
};

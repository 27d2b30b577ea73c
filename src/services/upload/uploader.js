export const createUploader = () => ({});

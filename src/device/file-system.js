import { Directory, Paths } from 'expo-file-system';

export const cacheFolder = (...names) => new Directory(Paths.cache, ...names);

export const deleteIfPresent = (entry) => {
  if (entry.exists) entry.delete();
};

export const withHandle = (file, mode, work) => {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
};

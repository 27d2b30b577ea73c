export const isAndroid = process.env.EXPO_OS === 'android';

export const onAndroid = isAndroid ? test : () => {};
export const onIos = isAndroid ? () => {} : test;

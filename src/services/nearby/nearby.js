export const createNearby = () => ({});

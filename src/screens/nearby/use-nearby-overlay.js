const NOTHING = { overlay: { sources: {}, layers: [] }, notice: null };

export const useNearbyOverlay = () => NOTHING;

import { watchHeadingAsync } from 'expo-location';

// Android reports other negative values too, just west of north.
const UNKNOWN_HEADING = -1;

export const compass = {
  /** Reports degrees clockwise from north, and resolves to the function that stops it. */
  watch: async (onHeading) => {
    const watch = await watchHeadingAsync(({ trueHeading, magHeading }) =>
      onHeading(trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading),
    );
    return () => watch.remove();
  },
};

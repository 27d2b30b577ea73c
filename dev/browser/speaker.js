export const speaker = {
  play: async (uri, onEnd) => {
    const audio = Object.assign(new Audio(uri), { onended: onEnd });
    await audio.play();
    return () => audio.pause();
  },
};

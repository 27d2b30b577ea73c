/**
 * Runs in the page. Maps still load, lay out and answer questions, but put no pixel on screen,
 * which is slow without a graphics card.
 */
export const skipMapPainting = () => {
  for (const call of ['clear', 'drawArrays', 'drawElements']) {
    WebGL2RenderingContext.prototype[call] = () => {};
  }
};

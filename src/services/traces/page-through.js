const TRACES_PER_PAGE = 100;

/** Yields every trace that `listPage({ after, limit })` gives, holding one page at a time. */
export async function* pageThrough(listPage) {
  let page = [];
  do {
    page = await listPage({ after: page.at(-1), limit: TRACES_PER_PAGE });
    yield* page;
  } while (page.length === TRACES_PER_PAGE);
}

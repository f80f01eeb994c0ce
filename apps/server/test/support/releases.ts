import { ok } from "@shelf/test/client";

export const [ALIEN, ALIENS, NO_FILM] = [348, 679, 99_999_999];

export const at = (id) => ({ params: { path: { id } } });
export const failed = ({ signals }) =>
  signals.filter(({ passed }) => !passed).map(({ signal }) => signal);
export const films = (...ids) => ({
  tmdbId: undefined,
  contents: ids.map((tmdbId) => ({ kind: "film", tmdbId })),
});

/** Calls that say Alien on Blu-ray unless told otherwise. `current` gives the test's server and barcode. */
export function releaseCalls(current) {
  const claim = (body) => ({
    body: { barcode: current().barcode, tmdbId: ALIEN, format: "BLURAY", ...body },
  });
  return {
    submit: ({ api }, body = {}) => api.POST("/releases", claim(body)),
    addItem: ({ api }, body = {}) => api.POST("/items", claim(body)),
    reverify: ({ api }, { id }) => api.POST("/releases/{id}/verify", at(id)),
    lookUp: async ({ api }, barcode = current().barcode) =>
      (await ok(api.GET("/releases", { params: { query: { barcode } } }))).releases,
    people: (count) => Promise.all(Array.from({ length: count }, () => current().shelf.signUp())),
  };
}

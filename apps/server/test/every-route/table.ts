import { sampleBarcode } from "@shelf/test/barcodes";

import { ALIEN, photo } from "./fixture";

const nothing = () => ({});
const of =
  (thing, rest = {}) =>
  (fixture) => ({ path: { id: fixture[thing].id, userId: fixture[thing].id }, ...rest });
const badLink = () => ({ body: { token: "not a token", password: "a new password" } });
const someEmail = ({ newEmail }) => ({ body: { email: newEmail } });

/** Each route's status for a signed-out visitor, a stranger and the owner, and a well-formed request. */
export const ROUTES = {
  "GET /health": [200, 200, 200, nothing],
  "POST /auth/sign-up": [
    200,
    409,
    409,
    ({ newEmail }) => ({ body: { email: newEmail, password: "long enough", displayName: "New" } }),
  ],
  "POST /auth/sign-in": [
    401,
    401,
    401,
    ({ owner }) => ({ body: { email: owner.email, password: "a wrong guess" } }),
  ],
  "POST /auth/sign-out": [401, 200, 200, nothing],
  "POST /auth/end-session": [200, 200, 200, () => ({ body: { sessionKey: "unknown" } })],
  "GET /auth/deletions/{id}": [200, 200, 200, of("owner")],
  "POST /auth/magic-link": [200, 200, 200, someEmail],
  "POST /auth/magic-link/check": [401, 401, 401, badLink],
  "POST /auth/magic-link/verify": [401, 401, 401, badLink],
  "POST /auth/confirm-email": [401, 401, 401, badLink],
  "POST /auth/forgot-password": [200, 200, 200, someEmail],
  "POST /auth/reset-password": [401, 401, 401, badLink],
  "POST /auth/password": [401, 403, 403, () => ({ body: { password: "a new password" } })],

  "GET /me": [401, 200, 200, nothing],
  "PATCH /me": [401, 200, 200, () => ({ body: { displayName: "Renamed" } })],
  "DELETE /me": [401, 200, 200, nothing],
  "POST /me/avatar": [401, 200, 200, () => ({ form: { photo: photo() } })],
  "DELETE /me/avatar": [401, 200, 200, nothing],

  "GET /movies/search": [401, 200, 200, () => ({ query: { query: "alien" } })],
  "POST /movies/match": [401, 200, 200, () => ({ body: { lines: ["alien"] } })],
  "GET /movies/{tmdbId}": [401, 200, 200, () => ({ path: { tmdbId: ALIEN } })],
  "GET /movies/{tmdbId}/similar": [401, 200, 200, () => ({ path: { tmdbId: ALIEN } })],
  "POST /movies/directors": [401, 200, 200, () => ({ body: { tmdbIds: [ALIEN] } })],
  "GET /movies/series/{tmdbId}": [401, 200, 200, () => ({ path: { tmdbId: 1438 } })],
  "GET /movies/people/{id}": [401, 200, 200, () => ({ path: { id: "name-ridley-scott" } })],
  "GET /movies/franchises/{id}": [401, 200, 200, () => ({ path: { id: "name-alien" } })],
  "POST /facts": [401, 200, 200, () => ({ body: { works: [{ kind: "film", tmdbId: ALIEN }] } })],
  "GET /discover/{section}": [401, 200, 200, () => ({ path: { section: "because-you-own" } })],

  "GET /items": [401, 200, 200, nothing],
  "POST /items": [
    401,
    409,
    200,
    ({ item }) => ({ body: { id: item.id, tmdbId: ALIEN, format: "DVD" } }),
  ],
  "GET /items/{id}": [401, 404, 200, of("item")],
  "PATCH /items/{id}": [401, 404, 200, of("item", { body: { condition: "poor" } })],
  "DELETE /items/{id}": [401, 404, 200, of("item")],
  "GET /wishes": [401, 200, 200, nothing],
  "POST /wishes": [401, 409, 200, ({ wish }) => ({ body: { id: wish.id, tmdbId: ALIEN } })],
  "PATCH /wishes/{id}": [401, 404, 200, of("wish", { body: { preferredFormat: "VHS" } })],
  "DELETE /wishes/{id}": [401, 404, 200, of("wish")],
  "GET /sync": [401, 200, 200, nothing],
  "POST /sync": [
    401,
    200,
    200,
    ({ item }) => ({
      body: {
        operations: [
          { id: "1", list: "items", action: "edit", rowId: item.id, fields: { watched: true } },
        ],
      },
    }),
  ],

  "POST /imports": [401, 200, 200, () => ({ form: { file: new File(["Alien"], "list.txt") } })],
  "POST /imports/unmatched": [401, 200, 200, () => ({ body: {} })],
  "GET /imports": [401, 200, 200, nothing],
  "GET /imports/{id}": [401, 404, 200, of("imported")],
  "GET /imports/{id}/edited": [401, 404, 200, of("imported")],
  "PATCH /imports/{id}": [401, 404, 200, of("imported", { body: { format: "DVD" } })],
  "DELETE /imports/{id}": [401, 404, 200, of("imported")],

  "GET /billing": [401, 200, 200, nothing],
  "POST /billing/checkout": [401, 200, 200, () => ({ body: { period: "month" } })],
  "POST /billing/cancel": [401, 200, 200, nothing],
  "GET /insights": [401, 402, 200, nothing],
  "POST /insights/refresh": [401, 402, 200, nothing],
  "PUT /insights/dismissed/{kind}": [401, 200, 200, () => ({ path: { kind: "pace" } })],
  "DELETE /insights/dismissed": [401, 200, 200, nothing],

  "GET /releases": [401, 200, 200, ({ barcode }) => ({ query: { barcode } })],
  "POST /releases": [
    401,
    200,
    200,
    () => ({ body: { barcode: sampleBarcode(0), tmdbId: ALIEN, format: "DVD" } }),
  ],
  "GET /releases/{id}": [401, 200, 200, of("release")],
  "POST /releases/{id}/verify": [401, 403, 200, of("release")],

  "GET /listings": [401, 200, 200, nothing],
  "GET /me/listings": [401, 200, 200, nothing],
  "POST /listings": [
    401,
    404,
    200,
    ({ spare }) => ({ body: { itemId: spare.id, type: "sale", price: "5.00" } }),
  ],
  "GET /listings/{id}": [401, 200, 200, of("listing")],
  "PATCH /listings/{id}": [401, 403, 200, of("listing", { body: { price: "6.00" } })],
  "POST /photos": [401, 200, 200, () => ({ form: { photo: photo() } })],
  "POST /listings/{id}/photos": [401, 403, 200, of("listing", { form: { photo: photo() } })],
  "DELETE /listings/{id}/photos/{name}": [
    401,
    403,
    200,
    ({ listing, photoName }) => ({ path: { id: listing.id, name: photoName } }),
  ],

  "GET /conversations": [401, 200, 200, nothing],
  "POST /conversations": [401, 200, 403, ({ listing }) => ({ body: { listingId: listing.id } })],
  "GET /conversations/{id}": [401, 404, 200, of("chat")],
  "GET /conversations/{id}/messages": [401, 404, 200, of("chat")],
  "POST /conversations/{id}/messages": [401, 404, 200, of("chat", { body: { body: "Hello" } })],
  "POST /conversations/{id}/read": [401, 404, 200, of("chat", { body: { position: 1 } })],
  "POST /conversations/{id}/deal-done": [401, 404, 403, of("chat")],

  "GET /feed": [401, 200, 200, nothing],
  "GET /profiles": [401, 200, 200, nothing],
  "GET /profiles/{id}": [401, 200, 200, of("owner")],
  "GET /profiles/{id}/items": [401, 200, 200, of("owner")],
  "GET /follows": [401, 200, 200, () => ({ query: { list: "followers" } })],
  "PUT /follows/{userId}": [401, 403, 403, of("buyer")],
  "DELETE /follows/{userId}": [401, 200, 200, of("buyer")],
  "GET /blocks": [401, 200, 200, nothing],
  "PUT /blocks/{userId}": [401, 200, 200, of("buyer")],
  "DELETE /blocks/{userId}": [401, 200, 200, of("buyer")],
  "POST /reports": [
    401,
    404,
    200,
    ({ message }) => ({ body: { kind: "message", subjectId: message.id } }),
  ],
};

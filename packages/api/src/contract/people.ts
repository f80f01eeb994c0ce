import { z } from "zod";

import { MAX_LENGTH } from "@shelf/rules/limits";

import { me } from "../schemas/account";
import { byId, cursor, done, nextCursor, text } from "../schemas/common";
import { photoFile } from "../schemas/listings";
import {
  byUserId,
  collectorProfile,
  followCard,
  followList,
  foundCollector,
} from "../schemas/people";
import { sharedItem } from "../schemas/shared-item";
import { refuses, signedIn } from "./base";

const publicOnly = signedIn.errors(refuses("NOT_FOUND", "PROFILE_PRIVATE", "BLOCKED"));

export const peopleContract = {
  search: signedIn
    .route({
      method: "GET",
      path: "/profiles",
      summary: "Find public collectors by name",
      description: "Case and accents don't matter. With no query, those with the largest shelves.",
    })
    .input(z.object({ query: text(MAX_LENGTH.searchQuery).trim().optional(), cursor }))
    .output(z.object({ profiles: z.array(foundCollector), nextCursor })),

  read: publicOnly
    .route({ method: "GET", path: "/profiles/{id}", summary: "A public profile, or one's own" })
    .input(byId)
    .output(collectorProfile),

  items: publicOnly
    .route({
      method: "GET",
      path: "/profiles/{id}/items",
      summary: "A profile's shelf, newest first",
    })
    .input(byId.extend({ cursor }))
    .output(z.object({ items: z.array(sharedItem), nextCursor })),

  follows: signedIn
    .route({
      method: "GET",
      path: "/follows",
      summary: "Own public followers or followed collectors, latest first",
    })
    .input(z.object({ list: followList, cursor }))
    .output(z.object({ profiles: z.array(followCard), nextCursor })),

  follow: publicOnly
    .route({ method: "PUT", path: "/follows/{userId}", summary: "Follow a public collector" })
    .input(byUserId)
    .output(done),

  unfollow: signedIn
    .route({ method: "DELETE", path: "/follows/{userId}", summary: "Stop following" })
    .input(byUserId)
    .output(done),

  setAvatar: signedIn
    .route({ method: "POST", path: "/me/avatar", summary: "Set or replace the avatar" })
    .errors(refuses("PHOTO_TOO_LARGE", "PHOTO_TOO_MANY_PIXELS", "NOT_A_PHOTO"))
    .input(z.object({ photo: photoFile }))
    .output(me),

  removeAvatar: signedIn
    .route({ method: "DELETE", path: "/me/avatar", summary: "Remove the avatar" })
    .output(me),
};

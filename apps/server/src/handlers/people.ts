import { DONE } from "@shelf/api/schemas/common";
import { clearAvatar, setAvatar } from "@shelf/core/account";
import {
  follow,
  listFollows,
  readProfile,
  readPublicShelf,
  searchCollectors,
  unfollow,
} from "@shelf/core/people";

import { signedInRoutes } from "./base";

const { people } = signedInRoutes;

export const peopleHandlers = {
  search: people.search.handler(({ context: { deps, userId }, input }) =>
    searchCollectors(deps, userId, input),
  ),

  read: people.read.handler(({ context: { deps, userId }, input }) =>
    readProfile(deps, userId, input.id),
  ),

  items: people.items.handler(({ context: { deps, userId }, input }) =>
    readPublicShelf(deps, userId, input),
  ),

  follows: people.follows.handler(({ context: { deps, userId }, input }) =>
    listFollows(deps, userId, input),
  ),

  follow: people.follow.handler(async ({ context: { deps, userId }, input }) => {
    await follow(deps, userId, input.userId);
    return DONE;
  }),

  unfollow: people.unfollow.handler(async ({ context: { deps, userId }, input }) => {
    await unfollow(deps, userId, input.userId);
    return DONE;
  }),

  setAvatar: people.setAvatar.handler(({ context: { deps, userId }, input }) =>
    setAvatar(deps, userId, input.photo),
  ),

  removeAvatar: people.removeAvatar.handler(({ context: { deps, userId } }) =>
    clearAvatar(deps, userId),
  ),
};

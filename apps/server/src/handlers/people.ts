import { DONE } from "@shelf/api/schemas/common";
import { clearAvatar, setAvatar } from "@shelf/core/account";
import {
  follow,
  readProfile,
  readPublicShelf,
  searchCollectors,
  unfollow,
} from "@shelf/core/people";

import { collector } from "./base";

const { people } = collector;

export const peopleHandlers = {
  search: people.search.handler(({ context: { core, userId }, input }) =>
    searchCollectors(core, userId, input),
  ),

  read: people.read.handler(({ context: { core, userId }, input }) =>
    readProfile(core, userId, input.id),
  ),

  items: people.items.handler(({ context: { core, userId }, input }) =>
    readPublicShelf(core, userId, input),
  ),

  follow: people.follow.handler(async ({ context: { core, userId }, input }) => {
    await follow(core, userId, input.userId);
    return DONE;
  }),

  unfollow: people.unfollow.handler(async ({ context: { core, userId }, input }) => {
    await unfollow(core, userId, input.userId);
    return DONE;
  }),

  setAvatar: people.setAvatar.handler(({ context: { core, userId }, input }) =>
    setAvatar(core, userId, input.photo),
  ),

  removeAvatar: people.removeAvatar.handler(({ context: { core, userId } }) =>
    clearAvatar(core, userId),
  ),
};

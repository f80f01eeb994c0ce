import { addListingPhoto, removeListingPhoto } from "@shelf/core/market/listing-photos";
import {
  addListing,
  browseListings,
  editListing,
  ownListings,
  readListing,
} from "@shelf/core/market/listings";

import { collector } from "./base";

const { listings } = collector;

export const listingsHandlers = {
  browse: listings.browse.handler(({ context: { core, userId }, input }) =>
    browseListings(core, userId, input),
  ),

  own: listings.own.handler(({ context: { core, userId }, input }) =>
    ownListings(core, userId, input),
  ),

  read: listings.read.handler(({ context: { core, userId }, input }) =>
    readListing(core, userId, input.id),
  ),

  add: listings.add.handler(({ context: { core, userId }, input }) =>
    addListing(core, userId, input),
  ),

  edit: listings.edit.handler(({ context: { core, userId }, input }) =>
    editListing(core, userId, input),
  ),

  addPhoto: listings.addPhoto.handler(({ context: { core, userId }, input }) =>
    addListingPhoto(core, userId, input),
  ),

  removePhoto: listings.removePhoto.handler(({ context: { core, userId }, input }) =>
    removeListingPhoto(core, userId, input),
  ),
};

import { addListingPhoto, removeListingPhoto } from "@shelf/core/market/listing-photos";
import {
  addListing,
  browseListings,
  editListing,
  ownListings,
  readListing,
} from "@shelf/core/market/listings";
import { uploadPhoto } from "@shelf/core/market/uploads";

import { signedInRoutes } from "./base";

const { listings } = signedInRoutes;

export const listingsHandlers = {
  browse: listings.browse.handler(({ context: { deps, userId }, input }) =>
    browseListings(deps, userId, input),
  ),

  own: listings.own.handler(({ context: { deps, userId }, input }) =>
    ownListings(deps, userId, input),
  ),

  read: listings.read.handler(({ context: { deps, userId }, input }) =>
    readListing(deps, userId, input.id),
  ),

  add: listings.add.handler(({ context: { deps, userId }, input }) =>
    addListing(deps, userId, input),
  ),

  edit: listings.edit.handler(({ context: { deps, userId }, input }) =>
    editListing(deps, userId, input),
  ),

  uploadPhoto: listings.uploadPhoto.handler(({ context: { deps, userId }, input }) =>
    uploadPhoto(deps, userId, input.photo),
  ),

  addPhoto: listings.addPhoto.handler(({ context: { deps, userId }, input }) =>
    addListingPhoto(deps, userId, input),
  ),

  removePhoto: listings.removePhoto.handler(({ context: { deps, userId }, input }) =>
    removeListingPhoto(deps, userId, input),
  ),
};

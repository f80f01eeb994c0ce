import { z } from "zod";

import { byId, cursor, id, nextCursor, text } from "../schemas/common";
import { listing, listingEdit, listingSearch, newListing, photoFile } from "../schemas/listings";
import { refuses, signedIn } from "./base";

const page = z.object({ listings: z.array(listing), nextCursor });
const sellerOnly = signedIn.errors(refuses("NOT_FOUND", "FORBIDDEN")).output(listing);
const badPhoto = refuses("PHOTO_TOO_LARGE", "PHOTO_TOO_MANY_PIXELS", "NOT_A_PHOTO");

export const listingsContract = {
  browse: signedIn
    .route({ method: "GET", path: "/listings", summary: "Active listings, newest first" })
    .input(listingSearch)
    .output(page),

  own: signedIn
    .route({
      method: "GET",
      path: "/me/listings",
      summary: "Own live or ended listings, newest first",
    })
    .input(z.object({ ended: z.boolean().optional(), cursor }))
    .output(page),

  read: signedIn
    .route({ method: "GET", path: "/listings/{id}", summary: "One listing" })
    .errors(refuses("NOT_FOUND", "BLOCKED"))
    .input(byId)
    .output(listing),

  add: signedIn
    .route({ method: "POST", path: "/listings", summary: "Offer an owned item for sale or trade" })
    .errors(refuses("NOT_FOUND", "ALREADY_LISTED", "ID_TAKEN", "TOO_MANY_PHOTOS"))
    .input(newListing)
    .output(listing),

  edit: sellerOnly
    .route({ method: "PATCH", path: "/listings/{id}", summary: "Edit, reserve, close or withdraw" })
    .errors(refuses("LISTING_ENDED", "TOO_MANY_PHOTOS"))
    .input(listingEdit),

  uploadPhoto: signedIn
    .route({ method: "POST", path: "/photos", summary: "Upload a photo for a listing's addPhotos" })
    .errors(badPhoto)
    .input(z.object({ photo: photoFile }))
    .output(z.object({ url: z.string() })),

  addPhoto: sellerOnly
    .route({ method: "POST", path: "/listings/{id}/photos", summary: "Add one photo" })
    .errors(refuses("LISTING_ENDED", "TOO_MANY_PHOTOS"))
    .errors(badPhoto)
    .input(
      z.object({
        id,
        photo: photoFile,
        uploadId: id
          .optional()
          .describe(
            "Chosen by the caller, so that a repeat adds nothing. The photo's URL contains it",
          ),
      }),
    ),

  removePhoto: sellerOnly
    .route({ method: "DELETE", path: "/listings/{id}/photos/{name}", summary: "Remove a photo" })
    .input(z.object({ id, name: text(100).describe("The last part of the photo's URL") })),
};

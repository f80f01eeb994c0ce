// Generated from openapi.json by `npm run generate`.
export interface paths {
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The signed-in account */
        get: operations["account.read"];
        put?: never;
        post?: never;
        /** Delete the account and all that it owns */
        delete: operations["account.remove"];
        options?: never;
        head?: never;
        /** Change the display name or privacy */
        patch: operations["account.update"];
        trace?: never;
    };
    "/auth/sign-up": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create an account and sign in */
        post: operations["auth.signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with a password */
        post: operations["auth.signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End this session */
        post: operations["auth.signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/end-session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * End a session without its token
         * @description `sessionKey` is the part of the token before the dot, which is good for nothing else. A device that signs out offline keeps only that.
         */
        post: operations["auth.endSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/deletions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Whether an account's deletion is on record
         * @description For a device whose session has ended. An unknown account is not a deleted one.
         */
        get: operations["auth.checkDeletion"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a sign-in link */
        post: operations["auth.sendMagicLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic-link/check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Whether a mailed link would remove a password, without using it */
        post: operations["auth.checkMagicLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/magic-link/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign in with a mailed link's token
         * @description An account whose email was never confirmed loses its password here, since a stranger may have chosen it.
         */
        post: operations["auth.useMagicLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/confirm-email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm an email address */
        post: operations["auth.confirmEmail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/forgot-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a password reset link */
        post: operations["auth.sendPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set a new password with a mailed link's token, ending every session */
        post: operations["auth.resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Set or change the password, ending every other session and mailed link
         * @description An account that has a password must give it, or is refused with FORBIDDEN.
         */
        post: operations["auth.setPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The plan in force, and its history */
        get: operations["billing.read"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/checkout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a month or a year of Pro to the time left; a repeated id buys nothing */
        post: operations["billing.checkout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End Pro now */
        post: operations["billing.cancel"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The inbox, latest message first */
        get: operations["chat.inbox"];
        put?: never;
        /** The caller's chat about a listing */
        post: operations["chat.start"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One conversation */
        get: operations["chat.read"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Messages, newest first */
        get: operations["chat.messages"];
        put?: never;
        /** Send a message */
        post: operations["chat.send"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark messages as read */
        post: operations["chat.markRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}/deal-done": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** As the buyer, ask the seller to close the listing */
        post: operations["chat.markDealDone"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/discover/{section}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * One section of Discover
         * @description Each section is its own request, so one that fails takes no other with it.
         */
        get: operations["discover.section"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/facts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * The facts of films and series, with each of their franchises once
         * @description It never waits for TMDB, and leaves out a work whose facts the server lacks. Saving a work in an item or a wish has them fetched.
         */
        post: operations["facts.read"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** What followed collectors did, newest first */
        get: operations["feed.read"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Own imports, newest first */
        get: operations["imports.list"];
        put?: never;
        /**
         * Read a collection from a file, and start matching it
         * @description Answers once the file is read. A paste is a text file. Nothing is added.
         */
        post: operations["imports.add"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/unmatched": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start matching the items and wishes that were left as typed
         * @description Each row's id is that of its item or wish.
         */
        post: operations["imports.addUnmatched"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * An import, and its rows as far as they are matched
         * @description While it is working, a page can be short or empty and still have a nextCursor: ask again with that.
         */
        get: operations["imports.read"];
        put?: never;
        post?: never;
        /** Stop and forget an import. Items that it brought stay */
        delete: operations["imports.remove"];
        options?: never;
        head?: never;
        /** Change what columns mean, or answer what the file leaves open */
        patch: operations["imports.edit"];
        trace?: never;
    };
    "/imports/{id}/edited": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The titles of an import's items that have been edited since, latest first */
        get: operations["imports.edited"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/insights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The insights, generated now if stale */
        get: operations["insights.read"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/insights/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Generate the insights again, at most once in 10 minutes */
        post: operations["insights.refresh"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/insights/dismissed/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Hide one kind of insight for 30 days */
        put: operations["insights.dismiss"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/insights/dismissed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Show every kind again */
        delete: operations["insights.restore"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The collection, newest first */
        get: operations["items.list"];
        put?: never;
        /** Add an item */
        post: operations["items.add"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One item */
        get: operations["items.read"];
        put?: never;
        post?: never;
        /** Delete an item for good */
        delete: operations["items.remove"];
        options?: never;
        head?: never;
        /** Change the fields named */
        patch: operations["items.edit"];
        trace?: never;
    };
    "/listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Active listings, newest first */
        get: operations["listings.browse"];
        put?: never;
        /** Offer an owned item for sale or trade */
        post: operations["listings.add"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Own live or ended listings, newest first */
        get: operations["listings.own"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One listing */
        get: operations["listings.read"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edit, reserve, close or withdraw */
        patch: operations["listings.edit"];
        trace?: never;
    };
    "/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload a photo for a listing's addPhotos */
        post: operations["listings.uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add one photo */
        post: operations["listings.addPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{id}/photos/{name}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a photo */
        delete: operations["listings.removePhoto"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Those whom this account has blocked */
        get: operations["moderation.blocked"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Block a collector: no messages, follows or listings between the two */
        put: operations["moderation.block"];
        post?: never;
        /** Lift a block */
        delete: operations["moderation.unblock"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report a user, listing or message */
        post: operations["moderation.report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/movies/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Find a film, a series, a set or a person by what is printed on a case
         * @description Ranks the server's index and TMDB's results as one list. With `source=index` it does not wait for TMDB. With `kinds` or `language`, a work comes under the title that matched.
         */
        get: operations["movies.search"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/movies/match": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Match lines of a pasted list to films
         * @description Answers one match for each line, in the same order. A line that names a series or a set is never sure.
         */
        post: operations["movies.match"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/movies/directors": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** The directors that a page of results came without */
        post: operations["movies.directors"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/movies/{tmdbId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One film in full */
        get: operations["movies.details"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/movies/{tmdbId}/similar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Films like this one */
        get: operations["movies.similar"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/movies/series/{tmdbId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A series and its seasons */
        get: operations["movies.series"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/movies/people/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A person's released films, newest first */
        get: operations["movies.person"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/movies/franchises/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A franchise's released parts, in order */
        get: operations["movies.franchise"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profiles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Find public collectors by name
         * @description Case and accents don't matter. With no query, those with the largest shelves.
         */
        get: operations["people.search"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profiles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A public profile, or one's own */
        get: operations["people.read"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profiles/{id}/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A profile's shelf, newest first */
        get: operations["people.items"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/follows": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Own public followers or followed collectors, latest first */
        get: operations["people.follows"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/follows/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Follow a public collector */
        put: operations["people.follow"];
        post?: never;
        /** Stop following */
        delete: operations["people.unfollow"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/avatar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set or replace the avatar */
        post: operations["people.setAvatar"];
        /** Remove the avatar */
        delete: operations["people.removeAvatar"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/releases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A barcode's releases, those with most submitters first */
        get: operations["releases.lookUp"];
        put?: never;
        /** Say what a barcode holds */
        post: operations["releases.submit"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/releases/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One release */
        get: operations["releases.read"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/releases/{id}/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check the signals again */
        post: operations["releases.reverify"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Items and wishes changed or deleted since a version, oldest change first */
        get: operations["sync.changes"];
        put?: never;
        /** Add, edit and remove items and wishes, in order */
        post: operations["sync.save"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Whether the server is well */
        get: operations["system.health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wishes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The wishlist, newest first */
        get: operations["wishes.list"];
        put?: never;
        /** Add a wish, or merge it into an equal one */
        post: operations["wishes.add"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/wishes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a wish for good */
        delete: operations["wishes.remove"];
        options?: never;
        head?: never;
        /** Change the fields named */
        patch: operations["wishes.edit"];
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        RefusalDetail: {
            issues?: {
                field: string;
                message: string;
            }[];
            /** Format: date-time */
            retryAt?: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    "account.read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        plan: "free" | "pro";
                        proUntil: string | null;
                        /** Format: uuid */
                        id: string;
                        email: string;
                        displayName: string | null;
                        avatarUrl: string | null;
                        isPublic: boolean;
                        hasPassword: boolean;
                        itemCount: number;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "account.remove": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    password?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "WRONG_PASSWORD" | "FRESH_SIGN_IN_NEEDED";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "account.update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    displayName?: string;
                    isPublic?: boolean;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        plan: "free" | "pro";
                        proUntil: string | null;
                        /** Format: uuid */
                        id: string;
                        email: string;
                        displayName: string | null;
                        avatarUrl: string | null;
                        isPublic: boolean;
                        hasPassword: boolean;
                        itemCount: number;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "auth.signUp": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    password: string;
                    displayName: string;
                    isPublic?: boolean;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        token: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 409 */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "EMAIL_TAKEN";
                        /** @constant */
                        status: 409;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "auth.signIn": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    password: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        token: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "WRONG_CREDENTIALS";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "auth.signOut": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "auth.endSession": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    sessionKey: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "auth.checkDeletion": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        deleted: boolean;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "auth.sendMagicLink": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MAIL_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "auth.checkMagicLink": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    token: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        revokesPassword: boolean;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "LINK_EXPIRED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "auth.useMagicLink": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    token: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        token: string;
                        passwordRevoked: boolean;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "LINK_EXPIRED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "auth.confirmEmail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    token: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "LINK_EXPIRED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "auth.sendPasswordReset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MAIL_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "auth.resetPassword": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    token: string;
                    password: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "LINK_EXPIRED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "auth.setPassword": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    password: string;
                    currentPassword?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "FORBIDDEN" | "WRONG_PASSWORD";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "billing.read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        plan: "free" | "pro";
                        proUntil: string | null;
                        canCheckOut: boolean;
                        history: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            kind: "month" | "year" | "cancelled" | "granted" | "revoked";
                            proUntil: string | null;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "billing.checkout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    period: "month" | "year";
                    /** Format: uuid */
                    id?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        plan: "free" | "pro";
                        proUntil: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "BILLING_OFF";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "billing.cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        plan: "free" | "pro";
                        proUntil: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "chat.inbox": {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        conversations: {
                            /** Format: uuid */
                            id: string;
                            /**
                             * @description The caller's
                             * @enum {string}
                             */
                            role: "buyer" | "seller";
                            /** @description Empty once they have left */
                            other: {
                                /** Format: uuid */
                                id: string;
                                displayName: string;
                                avatarUrl: string | null;
                            } | null;
                            blocked: boolean;
                            listing: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                contents: {
                                    tmdbId: number | null;
                                    title: string;
                                    year: number | null;
                                    posterPath: string | null;
                                    genreIds: number[];
                                    /** @enum {string} */
                                    kind: "film" | "series";
                                    seasons?: number[];
                                }[];
                                /** @description Empty once its seller has left */
                                id: string | null;
                                /** @description Active or reserved */
                                live: boolean;
                                /** @enum {string} */
                                format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                                extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                            };
                            dealDone: boolean;
                            lastMessage: {
                                body: string;
                                own: boolean;
                            } | null;
                            lastMessageAt: string | null;
                            unread: number;
                        }[];
                        nextCursor: string | null;
                        unread: number;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "chat.start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    listingId: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /**
                         * @description The caller's
                         * @enum {string}
                         */
                        role: "buyer" | "seller";
                        /** @description Empty once they have left */
                        other: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            avatarUrl: string | null;
                        } | null;
                        blocked: boolean;
                        listing: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            /** @description Empty once its seller has left */
                            id: string | null;
                            /** @description Active or reserved */
                            live: boolean;
                            /** @enum {string} */
                            format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                            extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        };
                        dealDone: boolean;
                        lastMessage: {
                            body: string;
                            own: boolean;
                        } | null;
                        lastMessageAt: string | null;
                        unread: number;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "OWN_LISTING" | "BLOCKED";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 409 */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "LISTING_ENDED";
                        /** @constant */
                        status: 409;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "chat.read": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /**
                         * @description The caller's
                         * @enum {string}
                         */
                        role: "buyer" | "seller";
                        /** @description Empty once they have left */
                        other: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            avatarUrl: string | null;
                        } | null;
                        blocked: boolean;
                        listing: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            /** @description Empty once its seller has left */
                            id: string | null;
                            /** @description Active or reserved */
                            live: boolean;
                            /** @enum {string} */
                            format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                            extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        };
                        dealDone: boolean;
                        lastMessage: {
                            body: string;
                            own: boolean;
                        } | null;
                        lastMessageAt: string | null;
                        unread: number;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "chat.messages": {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        messages: {
                            /** Format: uuid */
                            id: string;
                            /** Format: uuid */
                            conversationId: string;
                            /** Format: uuid */
                            senderId: string;
                            /** @description Counts up from 1 in each conversation, in the order of arrival */
                            position: number;
                            /** @enum {string} */
                            kind: "text" | "deal_done";
                            body: string;
                            /** Format: date-time */
                            createdAt: string;
                            readAt: string | null;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "chat.send": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    body: string;
                    /**
                     * Format: uuid
                     * @description Chosen by the caller, so that a repeat sends nothing
                     */
                    messageId?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        conversationId: string;
                        /** Format: uuid */
                        senderId: string;
                        /** @description Counts up from 1 in each conversation, in the order of arrival */
                        position: number;
                        /** @enum {string} */
                        kind: "text" | "deal_done";
                        body: string;
                        /** Format: date-time */
                        createdAt: string;
                        readAt: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "BLOCKED";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 409 */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "ID_TAKEN";
                        /** @constant */
                        status: 409;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 410 */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "COLLECTOR_LEFT";
                        /** @constant */
                        status: 410;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "chat.markRead": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The last one seen */
                    position: number;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "chat.markDealDone": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        conversationId: string;
                        /** Format: uuid */
                        senderId: string;
                        /** @description Counts up from 1 in each conversation, in the order of arrival */
                        position: number;
                        /** @enum {string} */
                        kind: "text" | "deal_done";
                        body: string;
                        /** Format: date-time */
                        createdAt: string;
                        readAt: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "BLOCKED" | "FORBIDDEN";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 409 */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "ID_TAKEN" | "LISTING_ENDED";
                        /** @constant */
                        status: 409;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 410 */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "COLLECTOR_LEFT";
                        /** @constant */
                        status: 410;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "discover.section": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                section: "because-you-own" | "trending" | "new-releases";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        rails: {
                            ownedTitle: string | null;
                            films: {
                                tmdbId: number;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                originalTitle: string | null;
                            }[];
                        }[];
                        /** @enum {string} */
                        catalogue: "tmdb" | "starter";
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIES_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "facts.read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    works: {
                        /** @enum {string} */
                        kind: "film" | "series";
                        tmdbId: number;
                    }[];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        works: {
                            tmdbId: number;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            otherTitles: string[];
                            /** @description Of a series, its creators */
                            directors: {
                                /** @description TMDB's id in digits, or where that is unknown "name-" and the name */
                                id: string;
                                name: string;
                            }[];
                            cast: {
                                /** @description TMDB's id in digits, or where that is unknown "name-" and the name */
                                id: string;
                                name: string;
                            }[];
                            /** @description Minutes: of the film, or of one episode */
                            runtime: number | null;
                            franchiseId: string | null;
                            /** @description Those that have aired. Season 0 is the specials */
                            seasons: {
                                number: number;
                                year: number | null;
                                episodes: number | null;
                            }[];
                            /** @description When it came from TMDB: keep it 180 days from then. Null from the starter catalogue */
                            fetchedAt: string | null;
                        }[];
                        franchises: {
                            /** @description TMDB's id in digits, or where that is unknown "name-" and the name */
                            id: string;
                            name: string;
                            parts: {
                                tmdbId: number;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                releaseDate: string | null;
                            }[];
                            /** @description When it came from TMDB: keep it 180 days from then. Null from the starter catalogue */
                            fetchedAt: string | null;
                        }[];
                        /** @description The works, such as "film:1", whose facts will not come, since the catalogue lacks them */
                        unavailable: string[];
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "feed.read": {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        events: {
                            id: string;
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            /** @enum {string} */
                            format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                            edition: string | null;
                            /** @enum {string} */
                            condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                            genreIds: number[];
                            posterPath: string | null;
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                            region: string | null;
                            /** @enum {string} */
                            kind: "item_added" | "listing_created";
                            actor: {
                                /** Format: uuid */
                                id: string;
                                displayName: string;
                                avatarUrl: string | null;
                            };
                            listingId: string | null;
                            /** @description How many earlier events of the same burst this one stands for */
                            more: number;
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "imports.list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        imports: {
                            /** @enum {string} */
                            source: "dvdProfiler" | "clz" | "myMovies" | "tellico" | "libib" | "blurayCom" | "letterboxd" | "imdb" | "shelf" | "spreadsheet" | "list" | "unmatched";
                            /** @description fileRows + extraCopies = items + wishes + inSets + all that is left out */
                            totals: {
                                fileRows: number;
                                items: number;
                                wishes: number;
                                /** @description Rows that became part of another row's package */
                                inSets: number;
                                /** @description Items that a quantity above one added */
                                extraCopies: number;
                                paid: {
                                    currency: string;
                                    amount: string;
                                }[];
                            };
                            /** Format: uuid */
                            id: string;
                            /** @description The file's */
                            name: string;
                            /** @description Equal for imports of the same file */
                            fingerprint: string;
                            /** Format: date-time */
                            createdAt: string;
                            /**
                             * @description An expired import no longer has its rows
                             * @enum {string}
                             */
                            status: "working" | "ready" | "failed" | "expired";
                            problem?: string;
                            progress: {
                                matched: number;
                                total: number;
                            };
                        }[];
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "imports.add": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    list?: "items" | "wishes";
                    currency?: string;
                    file: Blob;
                    /** @description Shown in place of the file's own */
                    name?: string;
                    locale?: string;
                };
                "multipart/form-data": {
                    /** @enum {string} */
                    list?: "items" | "wishes";
                    currency?: string;
                    file: Blob;
                    /** @description Shown in place of the file's own */
                    name?: string;
                    locale?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 409 */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "IMPORT_RUNNING";
                        /** @constant */
                        status: 409;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 413 */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "FILE_TOO_LARGE";
                        /** @constant */
                        status: 413;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 422 */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "FILE_UNREADABLE";
                        /** @constant */
                        status: 422;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "imports.addUnmatched": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * Format: uuid
                     * @description Only the items that this import brought
                     */
                    importId?: string;
                    locale?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 409 */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "IMPORT_RUNNING";
                        /** @constant */
                        status: 409;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 413 */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "FILE_TOO_LARGE";
                        /** @constant */
                        status: 413;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "imports.read": {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        source: "dvdProfiler" | "clz" | "myMovies" | "tellico" | "libib" | "blurayCom" | "letterboxd" | "imdb" | "shelf" | "spreadsheet" | "list" | "unmatched";
                        /** @description fileRows + extraCopies = items + wishes + inSets + all that is left out */
                        totals: {
                            fileRows: number;
                            items: number;
                            wishes: number;
                            /** @description Rows that became part of another row's package */
                            inSets: number;
                            /** @description Items that a quantity above one added */
                            extraCopies: number;
                            paid: {
                                currency: string;
                                amount: string;
                            }[];
                        };
                        /** Format: uuid */
                        id: string;
                        /** @description The file's */
                        name: string;
                        /** @description Equal for imports of the same file */
                        fingerprint: string;
                        /** Format: date-time */
                        createdAt: string;
                        /**
                         * @description An expired import no longer has its rows
                         * @enum {string}
                         */
                        status: "working" | "ready" | "failed" | "expired";
                        problem?: string;
                        progress: {
                            matched: number;
                            total: number;
                        };
                        leftOut: {
                            /** @enum {string} */
                            reason: "otherMedia" | "notOwned" | "noTitle" | "otherSheet";
                            count: number;
                            examples: string[];
                        }[];
                        /** @description Empty unless the file is a sheet */
                        columns: {
                            id: string;
                            /** @enum {string} */
                            meaning: "title" | "originalTitle" | "year" | "director" | "kind" | "season" | "imdbId" | "tmdbId" | "boxSet" | "contents" | "format" | "edition" | "packaging" | "condition" | "purchasePrice" | "estimatedValue" | "currency" | "purchaseDate" | "barcode" | "store" | "location" | "region" | "tags" | "watched" | "lentTo" | "quantity" | "status" | "notes" | "unused";
                            sheet: string | null;
                            /** @description Empty where the file has none */
                            heading: string;
                            samples: string[];
                        }[];
                        answers: {
                            /** @enum {string} */
                            list: "items" | "wishes";
                            currency: string;
                            format: ("DVD" | "BLURAY" | "UHD4K" | "VHS") | null;
                            condition: ("mint" | "near_mint" | "good" | "fair" | "poor") | null;
                            /**
                             * @description At first, the locale's
                             * @enum {string}
                             */
                            dateOrder: "dayFirst" | "monthFirst";
                        };
                        /** @description How many rows each answer decides. At 0 there is nothing to ask */
                        open: {
                            list: number;
                            currency: number;
                            format: number;
                            condition: number;
                            dateOrder: number;
                        };
                        /** @description When it changes, fetch the rows again from the start */
                        revision: string;
                        /** @description TMDB failed for some rows, so matching later may do better */
                        degraded: boolean;
                        rows: {
                            /**
                             * Format: uuid
                             * @description To add it under, so that a repeat adds nothing. It outlasts a new revision
                             */
                            id: string;
                            /** @description Its row in the sheet, or its place in the file */
                            line: number;
                            /** @enum {string} */
                            list: "items" | "wishes";
                            /** @enum {string} */
                            verdict: "sure" | "unsure" | "unmatched";
                            /** @description A body for POST /items. It has contents as far as they are sure */
                            draft: {
                                title: string;
                                year?: number | null;
                                /** @enum {string} */
                                format?: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                                edition?: string | null;
                                /** @enum {string} */
                                condition?: "mint" | "near_mint" | "good" | "fair" | "poor";
                                purchasePrice?: string | null;
                                estimatedValue?: string | null;
                                currency?: string;
                                purchaseDate?: string | null;
                                barcode?: string | null;
                                notes?: string;
                                genreIds?: number[];
                                posterPath?: string | null;
                                /** Format: date-time */
                                createdAt?: string;
                                contents?: {
                                    tmdbId: number | null;
                                    title: string;
                                    year: number | null;
                                    posterPath: string | null;
                                    genreIds: number[];
                                    /** @enum {string} */
                                    kind: "film" | "series";
                                    seasons?: number[];
                                }[];
                                extraFormats?: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                                store?: string | null;
                                location?: string | null;
                                region?: string | null;
                                tags?: string[];
                                watched?: boolean;
                                lentTo?: string | null;
                                importId?: string | null;
                            };
                            /** @description Best first. Empty for a row that is sure */
                            candidates: {
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                contents: {
                                    tmdbId: number | null;
                                    title: string;
                                    year: number | null;
                                    posterPath: string | null;
                                    genreIds: number[];
                                    /** @enum {string} */
                                    kind: "film" | "series";
                                    seasons?: number[];
                                }[];
                            }[];
                            /** @description Cells that could not be read. Each is kept in the draft's notes */
                            unread: {
                                heading: string;
                                text: string;
                                problem: string;
                            }[];
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "imports.remove": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** @description Tells every device to drop this import's rows that wait for Pro */
                    undone?: boolean;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "imports.edit": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    list?: "items" | "wishes";
                    currency?: string;
                    format?: ("DVD" | "BLURAY" | "UHD4K" | "VHS") | null;
                    condition?: ("mint" | "near_mint" | "good" | "fair" | "poor") | null;
                    /**
                     * @description At first, the locale's
                     * @enum {string}
                     */
                    dateOrder?: "dayFirst" | "monthFirst";
                    columns?: {
                        id: string;
                        /** @enum {string} */
                        meaning: "title" | "originalTitle" | "year" | "director" | "kind" | "season" | "imdbId" | "tmdbId" | "boxSet" | "contents" | "format" | "edition" | "packaging" | "condition" | "purchasePrice" | "estimatedValue" | "currency" | "purchaseDate" | "barcode" | "store" | "location" | "region" | "tags" | "watched" | "lentTo" | "quantity" | "status" | "notes" | "unused";
                    }[];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        source: "dvdProfiler" | "clz" | "myMovies" | "tellico" | "libib" | "blurayCom" | "letterboxd" | "imdb" | "shelf" | "spreadsheet" | "list" | "unmatched";
                        /** @description fileRows + extraCopies = items + wishes + inSets + all that is left out */
                        totals: {
                            fileRows: number;
                            items: number;
                            wishes: number;
                            /** @description Rows that became part of another row's package */
                            inSets: number;
                            /** @description Items that a quantity above one added */
                            extraCopies: number;
                            paid: {
                                currency: string;
                                amount: string;
                            }[];
                        };
                        /** Format: uuid */
                        id: string;
                        /** @description The file's */
                        name: string;
                        /** @description Equal for imports of the same file */
                        fingerprint: string;
                        /** Format: date-time */
                        createdAt: string;
                        /**
                         * @description An expired import no longer has its rows
                         * @enum {string}
                         */
                        status: "working" | "ready" | "failed" | "expired";
                        problem?: string;
                        progress: {
                            matched: number;
                            total: number;
                        };
                        leftOut: {
                            /** @enum {string} */
                            reason: "otherMedia" | "notOwned" | "noTitle" | "otherSheet";
                            count: number;
                            examples: string[];
                        }[];
                        /** @description Empty unless the file is a sheet */
                        columns: {
                            id: string;
                            /** @enum {string} */
                            meaning: "title" | "originalTitle" | "year" | "director" | "kind" | "season" | "imdbId" | "tmdbId" | "boxSet" | "contents" | "format" | "edition" | "packaging" | "condition" | "purchasePrice" | "estimatedValue" | "currency" | "purchaseDate" | "barcode" | "store" | "location" | "region" | "tags" | "watched" | "lentTo" | "quantity" | "status" | "notes" | "unused";
                            sheet: string | null;
                            /** @description Empty where the file has none */
                            heading: string;
                            samples: string[];
                        }[];
                        answers: {
                            /** @enum {string} */
                            list: "items" | "wishes";
                            currency: string;
                            format: ("DVD" | "BLURAY" | "UHD4K" | "VHS") | null;
                            condition: ("mint" | "near_mint" | "good" | "fair" | "poor") | null;
                            /**
                             * @description At first, the locale's
                             * @enum {string}
                             */
                            dateOrder: "dayFirst" | "monthFirst";
                        };
                        /** @description How many rows each answer decides. At 0 there is nothing to ask */
                        open: {
                            list: number;
                            currency: number;
                            format: number;
                            condition: number;
                            dateOrder: number;
                        };
                        /** @description When it changes, fetch the rows again from the start */
                        revision: string;
                        /** @description TMDB failed for some rows, so matching later may do better */
                        degraded: boolean;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 409 */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "IMPORT_RUNNING";
                        /** @constant */
                        status: 409;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 410 */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "IMPORT_EXPIRED";
                        /** @constant */
                        status: 410;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 413 */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "FILE_TOO_LARGE";
                        /** @constant */
                        status: 413;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "imports.edited": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        titles: string[];
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "insights.read": {
        parameters: {
            query?: {
                currency?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        insights: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            kind: "typo" | "for-sale" | "doubles" | "lent" | "unwatched" | "store" | "pace" | "insurance" | "unvalued" | "worn" | "concentration" | "best-buy" | "worst-buy" | "format-shift" | "most-valuable" | "worth" | "leading-format";
                            text: string;
                            itemIds: string[];
                            itemCount: number;
                            listingIds: string[];
                        }[];
                        dismissedCount: number;
                        /** @enum {string} */
                        writer: "built-in" | "model";
                        /** Format: date-time */
                        generatedAt: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 402 */
            402: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "PRO_REQUIRED";
                        /** @constant */
                        status: 402;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INSIGHTS_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "insights.refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** @description Unless given, the one with most valued items */
                    currency?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        insights: {
                            /** Format: uuid */
                            id: string;
                            /** @enum {string} */
                            kind: "typo" | "for-sale" | "doubles" | "lent" | "unwatched" | "store" | "pace" | "insurance" | "unvalued" | "worn" | "concentration" | "best-buy" | "worst-buy" | "format-shift" | "most-valuable" | "worth" | "leading-format";
                            text: string;
                            itemIds: string[];
                            itemCount: number;
                            listingIds: string[];
                        }[];
                        dismissedCount: number;
                        /** @enum {string} */
                        writer: "built-in" | "model";
                        /** Format: date-time */
                        generatedAt: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 402 */
            402: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "PRO_REQUIRED";
                        /** @constant */
                        status: 402;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INSIGHTS_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "insights.dismiss": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                kind: "typo" | "for-sale" | "doubles" | "lent" | "unwatched" | "store" | "pace" | "insurance" | "unvalued" | "worn" | "concentration" | "best-buy" | "worst-buy" | "format-shift" | "most-valuable" | "worth" | "leading-format";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "insights.restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "items.list": {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            title: string;
                            year: number | null;
                            /** @enum {string} */
                            format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                            edition: string | null;
                            /** @enum {string} */
                            condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                            purchasePrice: string | null;
                            estimatedValue: string | null;
                            currency: string;
                            purchaseDate: string | null;
                            barcode: string | null;
                            notes: string;
                            genreIds: number[];
                            tmdbId: number | null;
                            posterPath: string | null;
                            /** Format: date-time */
                            createdAt: string;
                            /** Format: date-time */
                            updatedAt: string;
                            id: string;
                            releaseId: string | null;
                            listingId: string | null;
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                            store: string | null;
                            location: string | null;
                            region: string | null;
                            tags: string[];
                            watched: boolean;
                            lentTo: string | null;
                            importId: string | null;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "items.add": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title?: string;
                    year?: number | null;
                    /** @enum {string} */
                    format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                    edition?: string | null;
                    /** @enum {string} */
                    condition?: "mint" | "near_mint" | "good" | "fair" | "poor";
                    purchasePrice?: string | null;
                    estimatedValue?: string | null;
                    currency?: string;
                    purchaseDate?: string | null;
                    barcode?: string | null;
                    notes?: string | null;
                    genreIds?: number[];
                    posterPath?: string | null;
                    contents?: {
                        /** @enum {string} */
                        kind: "film" | "series";
                        tmdbId?: number | null;
                        title?: string;
                        year?: number | null;
                        posterPath?: string | null;
                        genreIds?: number[];
                        /** @description Of a series. Left out, it is all of them */
                        seasons?: number[];
                    }[];
                    extraFormats?: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                    store?: string | null;
                    location?: string | null;
                    region?: string | null;
                    tags?: string[];
                    watched?: boolean;
                    lentTo?: string | null;
                    importId?: string | null;
                    /** @description Short for contents of that one film */
                    tmdbId?: number | null;
                    /**
                     * Format: uuid
                     * @description Chosen by the caller, so that a repeated request adds nothing
                     */
                    id?: string;
                    /**
                     * Format: date-time
                     * @description When it was saved offline; capped at the present
                     */
                    createdAt?: string;
                    /**
                     * Format: uuid
                     * @description The wish that this item fulfils, removed as it is saved. One wish gives one item
                     */
                    wishId?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        title: string;
                        year: number | null;
                        /** @enum {string} */
                        format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                        edition: string | null;
                        /** @enum {string} */
                        condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                        purchasePrice: string | null;
                        estimatedValue: string | null;
                        currency: string;
                        purchaseDate: string | null;
                        barcode: string | null;
                        notes: string;
                        genreIds: number[];
                        tmdbId: number | null;
                        posterPath: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        /** Format: date-time */
                        updatedAt: string;
                        id: string;
                        releaseId: string | null;
                        listingId: string | null;
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        store: string | null;
                        location: string | null;
                        region: string | null;
                        tags: string[];
                        watched: boolean;
                        lentTo: string | null;
                        importId: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT" | "BARCODE_INVALID";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 402 */
            402: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "FREE_LIMIT_REACHED";
                        /** @constant */
                        status: 402;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIE_NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 409 */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "ID_TAKEN";
                        /** @constant */
                        status: 409;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 410 */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "ALREADY_DELETED";
                        /** @constant */
                        status: 410;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIES_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "items.read": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        title: string;
                        year: number | null;
                        /** @enum {string} */
                        format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                        edition: string | null;
                        /** @enum {string} */
                        condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                        purchasePrice: string | null;
                        estimatedValue: string | null;
                        currency: string;
                        purchaseDate: string | null;
                        barcode: string | null;
                        notes: string;
                        genreIds: number[];
                        tmdbId: number | null;
                        posterPath: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        /** Format: date-time */
                        updatedAt: string;
                        id: string;
                        releaseId: string | null;
                        listingId: string | null;
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        store: string | null;
                        location: string | null;
                        region: string | null;
                        tags: string[];
                        watched: boolean;
                        lentTo: string | null;
                        importId: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "items.remove": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        title: string;
                        year: number | null;
                        /** @enum {string} */
                        format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                        edition: string | null;
                        /** @enum {string} */
                        condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                        purchasePrice: string | null;
                        estimatedValue: string | null;
                        currency: string;
                        purchaseDate: string | null;
                        barcode: string | null;
                        notes: string;
                        genreIds: number[];
                        tmdbId: number | null;
                        posterPath: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        /** Format: date-time */
                        updatedAt: string;
                        id: string;
                        releaseId: string | null;
                        listingId: string | null;
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        store: string | null;
                        location: string | null;
                        region: string | null;
                        tags: string[];
                        watched: boolean;
                        lentTo: string | null;
                        importId: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "items.edit": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /**
                     * Format: date-time
                     * @description Each field keeps the value of its latest edit; capped at the present
                     */
                    editedAt?: string;
                    /**
                     * Format: uuid
                     * @description Chosen by the caller, so that a repeated edit changes nothing
                     */
                    editId?: string;
                    title?: string;
                    year?: number | null;
                    /** @enum {string} */
                    format?: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                    edition?: string | null;
                    /** @enum {string} */
                    condition?: "mint" | "near_mint" | "good" | "fair" | "poor";
                    purchasePrice?: string | null;
                    estimatedValue?: string | null;
                    currency?: string;
                    purchaseDate?: string | null;
                    barcode?: string | null;
                    notes?: string | null;
                    genreIds?: number[];
                    posterPath?: string | null;
                    contents?: {
                        /** @enum {string} */
                        kind: "film" | "series";
                        tmdbId?: number | null;
                        title?: string;
                        year?: number | null;
                        posterPath?: string | null;
                        genreIds?: number[];
                        /** @description Of a series. Left out, it is all of them */
                        seasons?: number[];
                    }[];
                    extraFormats?: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                    store?: string | null;
                    location?: string | null;
                    region?: string | null;
                    tags?: string[];
                    watched?: boolean;
                    lentTo?: string | null;
                    importId?: string | null;
                    /** @description Short for contents of that one film */
                    tmdbId?: number | null;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        title: string;
                        year: number | null;
                        /** @enum {string} */
                        format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                        edition: string | null;
                        /** @enum {string} */
                        condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                        purchasePrice: string | null;
                        estimatedValue: string | null;
                        currency: string;
                        purchaseDate: string | null;
                        barcode: string | null;
                        notes: string;
                        genreIds: number[];
                        tmdbId: number | null;
                        posterPath: string | null;
                        /** Format: date-time */
                        createdAt: string;
                        /** Format: date-time */
                        updatedAt: string;
                        id: string;
                        releaseId: string | null;
                        listingId: string | null;
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        store: string | null;
                        location: string | null;
                        region: string | null;
                        tags: string[];
                        watched: boolean;
                        lentTo: string | null;
                        importId: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT" | "BARCODE_INVALID";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND" | "MOVIE_NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 410 */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "ALREADY_DELETED";
                        /** @constant */
                        status: 410;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIES_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "listings.browse": {
        parameters: {
            query?: {
                query?: string;
                wished?: boolean;
                type?: "sale" | "trade" | "sale_or_trade";
                format?: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                maxPrice?: string;
                currency?: string;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        listings: {
                            id: string;
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            /** @enum {string} */
                            format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                            edition: string | null;
                            /** @enum {string} */
                            condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                            genreIds: number[];
                            posterPath: string | null;
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                            region: string | null;
                            itemId: string | null;
                            sellerId: string;
                            seller: {
                                /** Format: uuid */
                                id: string;
                                displayName: string;
                                avatarUrl: string | null;
                                isPublic: boolean;
                            };
                            /** @enum {string} */
                            type: "sale" | "trade" | "sale_or_trade";
                            /** @enum {string} */
                            status: "active" | "reserved" | "closed" | "withdrawn";
                            price: string | null;
                            currency: string;
                            tradeWants: string | null;
                            description: string;
                            photoUrls: string[];
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "listings.add": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    type: "sale" | "trade" | "sale_or_trade";
                    /** @description At least 0.01. A trade keeps none */
                    price?: string | null;
                    /** @description At first the item's */
                    currency?: string;
                    /** @description A sale keeps none */
                    tradeWants?: string | null;
                    description?: string | null;
                    /**
                     * Format: uuid
                     * @description Chosen by the caller, so that a repeated request lists nothing
                     */
                    id?: string;
                    /** Format: uuid */
                    itemId: string;
                    /** @description URLs from POST /photos */
                    addPhotos?: string[];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        tmdbId: number | null;
                        title: string;
                        year: number | null;
                        /** @enum {string} */
                        format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                        edition: string | null;
                        /** @enum {string} */
                        condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                        genreIds: number[];
                        posterPath: string | null;
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        region: string | null;
                        itemId: string | null;
                        sellerId: string;
                        seller: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            avatarUrl: string | null;
                            isPublic: boolean;
                        };
                        /** @enum {string} */
                        type: "sale" | "trade" | "sale_or_trade";
                        /** @enum {string} */
                        status: "active" | "reserved" | "closed" | "withdrawn";
                        price: string | null;
                        currency: string;
                        tradeWants: string | null;
                        description: string;
                        photoUrls: string[];
                        /** Format: date-time */
                        createdAt: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 409 */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "ALREADY_LISTED" | "ID_TAKEN" | "TOO_MANY_PHOTOS";
                        /** @constant */
                        status: 409;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "listings.own": {
        parameters: {
            query?: {
                ended?: boolean;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        listings: {
                            id: string;
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            /** @enum {string} */
                            format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                            edition: string | null;
                            /** @enum {string} */
                            condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                            genreIds: number[];
                            posterPath: string | null;
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                            region: string | null;
                            itemId: string | null;
                            sellerId: string;
                            seller: {
                                /** Format: uuid */
                                id: string;
                                displayName: string;
                                avatarUrl: string | null;
                                isPublic: boolean;
                            };
                            /** @enum {string} */
                            type: "sale" | "trade" | "sale_or_trade";
                            /** @enum {string} */
                            status: "active" | "reserved" | "closed" | "withdrawn";
                            price: string | null;
                            currency: string;
                            tradeWants: string | null;
                            description: string;
                            photoUrls: string[];
                            /** Format: date-time */
                            createdAt: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "listings.read": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        tmdbId: number | null;
                        title: string;
                        year: number | null;
                        /** @enum {string} */
                        format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                        edition: string | null;
                        /** @enum {string} */
                        condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                        genreIds: number[];
                        posterPath: string | null;
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        region: string | null;
                        itemId: string | null;
                        sellerId: string;
                        seller: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            avatarUrl: string | null;
                            isPublic: boolean;
                        };
                        /** @enum {string} */
                        type: "sale" | "trade" | "sale_or_trade";
                        /** @enum {string} */
                        status: "active" | "reserved" | "closed" | "withdrawn";
                        price: string | null;
                        currency: string;
                        tradeWants: string | null;
                        description: string;
                        photoUrls: string[];
                        /** Format: date-time */
                        createdAt: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "BLOCKED";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "listings.edit": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    type?: "sale" | "trade" | "sale_or_trade";
                    /** @description At least 0.01. A trade keeps none */
                    price?: string | null;
                    /** @description At first the item's */
                    currency?: string;
                    /** @description A sale keeps none */
                    tradeWants?: string | null;
                    description?: string | null;
                    /**
                     * @description Closed (sold or traded) and withdrawn are final
                     * @enum {string}
                     */
                    status?: "active" | "reserved" | "closed" | "withdrawn";
                    /** @description URLs from POST /photos */
                    addPhotos?: string[];
                    /** @description URLs; one that the listing lacks is ignored */
                    removePhotos?: string[];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        tmdbId: number | null;
                        title: string;
                        year: number | null;
                        /** @enum {string} */
                        format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                        edition: string | null;
                        /** @enum {string} */
                        condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                        genreIds: number[];
                        posterPath: string | null;
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        region: string | null;
                        itemId: string | null;
                        sellerId: string;
                        seller: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            avatarUrl: string | null;
                            isPublic: boolean;
                        };
                        /** @enum {string} */
                        type: "sale" | "trade" | "sale_or_trade";
                        /** @enum {string} */
                        status: "active" | "reserved" | "closed" | "withdrawn";
                        price: string | null;
                        currency: string;
                        tradeWants: string | null;
                        description: string;
                        photoUrls: string[];
                        /** Format: date-time */
                        createdAt: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "FORBIDDEN";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 409 */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "LISTING_ENDED" | "TOO_MANY_PHOTOS";
                        /** @constant */
                        status: 409;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "listings.uploadPhoto": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    photo: Blob;
                };
                "multipart/form-data": {
                    photo: Blob;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        url: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 413 */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "PHOTO_TOO_LARGE" | "PHOTO_TOO_MANY_PIXELS";
                        /** @constant */
                        status: 413;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 415 */
            415: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_A_PHOTO";
                        /** @constant */
                        status: 415;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "listings.addPhoto": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    photo: Blob;
                    /**
                     * Format: uuid
                     * @description Chosen by the caller, so that a repeat adds nothing. The photo's URL contains it
                     */
                    uploadId?: string;
                };
                "multipart/form-data": {
                    photo: Blob;
                    /**
                     * Format: uuid
                     * @description Chosen by the caller, so that a repeat adds nothing. The photo's URL contains it
                     */
                    uploadId?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        tmdbId: number | null;
                        title: string;
                        year: number | null;
                        /** @enum {string} */
                        format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                        edition: string | null;
                        /** @enum {string} */
                        condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                        genreIds: number[];
                        posterPath: string | null;
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        region: string | null;
                        itemId: string | null;
                        sellerId: string;
                        seller: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            avatarUrl: string | null;
                            isPublic: boolean;
                        };
                        /** @enum {string} */
                        type: "sale" | "trade" | "sale_or_trade";
                        /** @enum {string} */
                        status: "active" | "reserved" | "closed" | "withdrawn";
                        price: string | null;
                        currency: string;
                        tradeWants: string | null;
                        description: string;
                        photoUrls: string[];
                        /** Format: date-time */
                        createdAt: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "FORBIDDEN";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 409 */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "LISTING_ENDED" | "TOO_MANY_PHOTOS";
                        /** @constant */
                        status: 409;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 413 */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "PHOTO_TOO_LARGE" | "PHOTO_TOO_MANY_PIXELS";
                        /** @constant */
                        status: 413;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 415 */
            415: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_A_PHOTO";
                        /** @constant */
                        status: 415;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "listings.removePhoto": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                name: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        tmdbId: number | null;
                        title: string;
                        year: number | null;
                        /** @enum {string} */
                        format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                        edition: string | null;
                        /** @enum {string} */
                        condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                        genreIds: number[];
                        posterPath: string | null;
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        region: string | null;
                        itemId: string | null;
                        sellerId: string;
                        seller: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            avatarUrl: string | null;
                            isPublic: boolean;
                        };
                        /** @enum {string} */
                        type: "sale" | "trade" | "sale_or_trade";
                        /** @enum {string} */
                        status: "active" | "reserved" | "closed" | "withdrawn";
                        price: string | null;
                        currency: string;
                        tradeWants: string | null;
                        description: string;
                        photoUrls: string[];
                        /** Format: date-time */
                        createdAt: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "FORBIDDEN";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "moderation.blocked": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        blocked: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            avatarUrl: string | null;
                        }[];
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "moderation.block": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "moderation.unblock": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "moderation.report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "user" | "listing" | "message";
                    /**
                     * Format: uuid
                     * @description The id of the user, listing or message
                     */
                    subjectId: string;
                    reason?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "movies.search": {
        parameters: {
            query: {
                query: string;
                kinds?: string;
                language?: string;
                source?: "index" | "all";
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        format: ("DVD" | "BLURAY" | "UHD4K" | "VHS") | null;
                        edition: string | null;
                        results: ({
                            /** @description Of the film or the series. Null for a set */
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            /** @enum {string} */
                            kind: "film" | "series" | "set";
                            originalTitle: string | null;
                            /** @description A title to show beneath the one that matched */
                            otherTitle: string | null;
                            /** @description Null until the server has the film's facts */
                            director: string | null;
                            franchiseId: string | null;
                        } | {
                            tmdbId: number | null;
                            /** @description The person's name */
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @constant */
                            kind: "person";
                            id: string;
                            /** @enum {string} */
                            role: "director" | "actor";
                            knownFor: string[];
                        })[];
                        nextCursor: string | null;
                        degraded: boolean;
                        partial: boolean;
                        /** @enum {string} */
                        catalogue: "tmdb" | "starter";
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "movies.match": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    lines: string[];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        matches: {
                            format: ("DVD" | "BLURAY" | "UHD4K" | "VHS") | null;
                            edition: string | null;
                            /** @enum {string} */
                            verdict: "sure" | "unsure" | "unmatched";
                            candidates: {
                                tmdbId: number;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                originalTitle: string | null;
                            }[];
                            degraded: boolean;
                        }[];
                        /** @enum {string} */
                        catalogue: "tmdb" | "starter";
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "movies.directors": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    tmdbIds: number[];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        directors: {
                            tmdbId: number;
                            director: string | null;
                        }[];
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "movies.details": {
        parameters: {
            query?: {
                language?: string;
            };
            header?: never;
            path: {
                tmdbId: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        tmdbId: number;
                        title: string;
                        year: number | null;
                        posterPath: string | null;
                        genreIds: number[];
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        /** @enum {string} */
                        kind: "film" | "series" | "set";
                        originalTitle: string | null;
                        /** @description A title to show beneath the one that matched */
                        otherTitle: string | null;
                        /** @description Null until the server has the film's facts */
                        director: string | null;
                        franchiseId: string | null;
                        backdropPath: string | null;
                        overview: string;
                        runtime: number | null;
                        directors: {
                            /** @description TMDB's id in digits, or where that is unknown "name-" and the name */
                            id: string;
                            name: string;
                        }[];
                        cast: {
                            /** @description TMDB's id in digits, or where that is unknown "name-" and the name */
                            id: string;
                            name: string;
                        }[];
                        franchise: {
                            id: string;
                            name: string;
                        } | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIE_NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIES_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "movies.similar": {
        parameters: {
            query?: {
                language?: string;
            };
            header?: never;
            path: {
                tmdbId: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        films: {
                            /** @description Of the film or the series. Null for a set */
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            /** @enum {string} */
                            kind: "film" | "series" | "set";
                            originalTitle: string | null;
                            /** @description A title to show beneath the one that matched */
                            otherTitle: string | null;
                            /** @description Null until the server has the film's facts */
                            director: string | null;
                            franchiseId: string | null;
                        }[];
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIE_NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIES_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "movies.series": {
        parameters: {
            query?: {
                language?: string;
            };
            header?: never;
            path: {
                tmdbId: number;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description Of the film or the series. Null for a set */
                        tmdbId: number | null;
                        title: string;
                        year: number | null;
                        posterPath: string | null;
                        genreIds: number[];
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        /** @enum {string} */
                        kind: "film" | "series" | "set";
                        originalTitle: string | null;
                        /** @description A title to show beneath the one that matched */
                        otherTitle: string | null;
                        /** @description Null until the server has the film's facts */
                        director: string | null;
                        franchiseId: string | null;
                        backdropPath: string | null;
                        overview: string;
                        /** @description Those that have aired. Season 0 is the specials */
                        seasons: {
                            number: number;
                            year: number | null;
                            episodes: number | null;
                        }[];
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIE_NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIES_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "movies.person": {
        parameters: {
            query?: {
                language?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        name: string;
                        posterPath: string | null;
                        directed: {
                            /** @description Of the film or the series. Null for a set */
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            /** @enum {string} */
                            kind: "film" | "series" | "set";
                            originalTitle: string | null;
                            /** @description A title to show beneath the one that matched */
                            otherTitle: string | null;
                            /** @description Null until the server has the film's facts */
                            director: string | null;
                            franchiseId: string | null;
                        }[];
                        actedIn: {
                            /** @description Of the film or the series. Null for a set */
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            /** @enum {string} */
                            kind: "film" | "series" | "set";
                            originalTitle: string | null;
                            /** @description A title to show beneath the one that matched */
                            otherTitle: string | null;
                            /** @description Null until the server has the film's facts */
                            director: string | null;
                            franchiseId: string | null;
                        }[];
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIE_NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIES_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "movies.franchise": {
        parameters: {
            query?: {
                language?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        name: string;
                        parts: {
                            /** @description Of the film or the series. Null for a set */
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            /** @enum {string} */
                            kind: "film" | "series" | "set";
                            originalTitle: string | null;
                            /** @description A title to show beneath the one that matched */
                            otherTitle: string | null;
                            /** @description Null until the server has the film's facts */
                            director: string | null;
                            franchiseId: string | null;
                        }[];
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIE_NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIES_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "people.search": {
        parameters: {
            query?: {
                query?: string;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        profiles: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            avatarUrl: string | null;
                            itemCount: number;
                            isFollowed: boolean;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "people.read": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        displayName: string;
                        avatarUrl: string | null;
                        itemCount: number;
                        isFollowed: boolean;
                        isPublic: boolean;
                        followerCount: number;
                        followingCount: number;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "PROFILE_PRIVATE" | "BLOCKED";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "people.items": {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: {
                            id: string;
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            /** @enum {string} */
                            format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                            edition: string | null;
                            /** @enum {string} */
                            condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                            genreIds: number[];
                            posterPath: string | null;
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                            region: string | null;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "PROFILE_PRIVATE" | "BLOCKED";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "people.follows": {
        parameters: {
            query: {
                list: "followers" | "following";
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        profiles: {
                            /** Format: uuid */
                            id: string;
                            displayName: string;
                            avatarUrl: string | null;
                            isPublic: boolean;
                            isFollowed: boolean;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "people.follow": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "PROFILE_PRIVATE" | "BLOCKED";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "people.unfollow": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        ok: true;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "people.setAvatar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    photo: Blob;
                };
                "multipart/form-data": {
                    photo: Blob;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        plan: "free" | "pro";
                        proUntil: string | null;
                        /** Format: uuid */
                        id: string;
                        email: string;
                        displayName: string | null;
                        avatarUrl: string | null;
                        isPublic: boolean;
                        hasPassword: boolean;
                        itemCount: number;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 413 */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "PHOTO_TOO_LARGE" | "PHOTO_TOO_MANY_PIXELS";
                        /** @constant */
                        status: 413;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 415 */
            415: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_A_PHOTO";
                        /** @constant */
                        status: 415;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "people.removeAvatar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        plan: "free" | "pro";
                        proUntil: string | null;
                        /** Format: uuid */
                        id: string;
                        email: string;
                        displayName: string | null;
                        avatarUrl: string | null;
                        isPublic: boolean;
                        hasPassword: boolean;
                        itemCount: number;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "releases.lookUp": {
        parameters: {
            query: {
                barcode: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        releases: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            /** Format: uuid */
                            id: string;
                            barcode: string;
                            /** @description Empty unless it is one film that the movie database has */
                            film: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                            } | null;
                            /** @enum {string} */
                            format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                            extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                            /** @description One that is not clean is shown only to its submitter */
                            edition: string | null;
                            editionYear: number | null;
                            region: string | null;
                            /** @description How many people claim these contents on this format */
                            submitters: number;
                            /** @enum {string} */
                            status: "pending" | "verified" | "rejected";
                            trustScore: number;
                            signals: {
                                /** @enum {string} */
                                signal: "checkDigit" | "knownPrefix" | "noDuplicate" | "filmExists" | "filmDated" | "plausibleFormat" | "settledAccount" | "provenSubmitter" | "noRejections" | "seconded" | "cleanEdition" | "noConflict";
                                passed: boolean;
                            }[];
                            /** @description When it was last found verified */
                            verifiedAt: string | null;
                            /** @description The caller submitted it, or owns a linked item */
                            mayReverify: boolean;
                            /** @description When Re-verify is next allowed; empty for now */
                            reverifyAt: string | null;
                        }[];
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT" | "BARCODE_INVALID";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "releases.submit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description EAN-13 or UPC-A; spaces and dashes are ignored */
                    barcode: string;
                    /** @description Short for contents of that one film */
                    tmdbId?: number | null;
                    contents?: {
                        /** @enum {string} */
                        kind: "film" | "series";
                        tmdbId?: number | null;
                        title?: string;
                        year?: number | null;
                        posterPath?: string | null;
                        genreIds?: number[];
                        /** @description Of a series. Left out, it is all of them */
                        seasons?: number[];
                    }[];
                    /** @description What the case of a set or a season says */
                    title?: string;
                    /** @enum {string} */
                    format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                    extraFormats?: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                    edition?: string | null;
                    editionYear?: number | null;
                    region?: string | null;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        tmdbId: number | null;
                        title: string;
                        year: number | null;
                        posterPath: string | null;
                        genreIds: number[];
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        /** Format: uuid */
                        id: string;
                        barcode: string;
                        /** @description Empty unless it is one film that the movie database has */
                        film: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                        } | null;
                        /** @enum {string} */
                        format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                        extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        /** @description One that is not clean is shown only to its submitter */
                        edition: string | null;
                        editionYear: number | null;
                        region: string | null;
                        /** @description How many people claim these contents on this format */
                        submitters: number;
                        /** @enum {string} */
                        status: "pending" | "verified" | "rejected";
                        trustScore: number;
                        signals: {
                            /** @enum {string} */
                            signal: "checkDigit" | "knownPrefix" | "noDuplicate" | "filmExists" | "filmDated" | "plausibleFormat" | "settledAccount" | "provenSubmitter" | "noRejections" | "seconded" | "cleanEdition" | "noConflict";
                            passed: boolean;
                        }[];
                        /** @description When it was last found verified */
                        verifiedAt: string | null;
                        /** @description The caller submitted it, or owns a linked item */
                        mayReverify: boolean;
                        /** @description When Re-verify is next allowed; empty for now */
                        reverifyAt: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT" | "BARCODE_INVALID";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIES_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "releases.read": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        tmdbId: number | null;
                        title: string;
                        year: number | null;
                        posterPath: string | null;
                        genreIds: number[];
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        /** Format: uuid */
                        id: string;
                        barcode: string;
                        /** @description Empty unless it is one film that the movie database has */
                        film: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                        } | null;
                        /** @enum {string} */
                        format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                        extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        /** @description One that is not clean is shown only to its submitter */
                        edition: string | null;
                        editionYear: number | null;
                        region: string | null;
                        /** @description How many people claim these contents on this format */
                        submitters: number;
                        /** @enum {string} */
                        status: "pending" | "verified" | "rejected";
                        trustScore: number;
                        signals: {
                            /** @enum {string} */
                            signal: "checkDigit" | "knownPrefix" | "noDuplicate" | "filmExists" | "filmDated" | "plausibleFormat" | "settledAccount" | "provenSubmitter" | "noRejections" | "seconded" | "cleanEdition" | "noConflict";
                            passed: boolean;
                        }[];
                        /** @description When it was last found verified */
                        verifiedAt: string | null;
                        /** @description The caller submitted it, or owns a linked item */
                        mayReverify: boolean;
                        /** @description When Re-verify is next allowed; empty for now */
                        reverifyAt: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "releases.reverify": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        tmdbId: number | null;
                        title: string;
                        year: number | null;
                        posterPath: string | null;
                        genreIds: number[];
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        /** Format: uuid */
                        id: string;
                        barcode: string;
                        /** @description Empty unless it is one film that the movie database has */
                        film: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                        } | null;
                        /** @enum {string} */
                        format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                        extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                        /** @description One that is not clean is shown only to its submitter */
                        edition: string | null;
                        editionYear: number | null;
                        region: string | null;
                        /** @description How many people claim these contents on this format */
                        submitters: number;
                        /** @enum {string} */
                        status: "pending" | "verified" | "rejected";
                        trustScore: number;
                        signals: {
                            /** @enum {string} */
                            signal: "checkDigit" | "knownPrefix" | "noDuplicate" | "filmExists" | "filmDated" | "plausibleFormat" | "settledAccount" | "provenSubmitter" | "noRejections" | "seconded" | "cleanEdition" | "noConflict";
                            passed: boolean;
                        }[];
                        /** @description When it was last found verified */
                        verifiedAt: string | null;
                        /** @description The caller submitted it, or owns a linked item */
                        mayReverify: boolean;
                        /** @description When Re-verify is next allowed; empty for now */
                        reverifyAt: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 403 */
            403: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "FORBIDDEN";
                        /** @constant */
                        status: 403;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED" | "VERIFIED_RECENTLY";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIES_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "sync.changes": {
        parameters: {
            query?: {
                epoch?: string;
                after?: number;
                removedAfter?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description Changes when the server is restored from a backup */
                        epoch: string;
                        /** @description The version that this page follows; 0 is the start */
                        after: number;
                        upTo: number;
                        /** @description The owner's newest version, and the last page's `upTo` */
                        newest: number;
                        more: boolean;
                        items: {
                            title: string;
                            year: number | null;
                            /** @enum {string} */
                            format: "DVD" | "BLURAY" | "UHD4K" | "VHS";
                            edition: string | null;
                            /** @enum {string} */
                            condition: "mint" | "near_mint" | "good" | "fair" | "poor";
                            purchasePrice: string | null;
                            estimatedValue: string | null;
                            currency: string;
                            purchaseDate: string | null;
                            barcode: string | null;
                            notes: string;
                            genreIds: number[];
                            tmdbId: number | null;
                            posterPath: string | null;
                            /** Format: date-time */
                            createdAt: string;
                            /** Format: date-time */
                            updatedAt: string;
                            id: string;
                            releaseId: string | null;
                            listingId: string | null;
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            extraFormats: ("DVD" | "BLURAY" | "UHD4K" | "VHS")[];
                            store: string | null;
                            location: string | null;
                            region: string | null;
                            tags: string[];
                            watched: boolean;
                            lentTo: string | null;
                            importId: string | null;
                        }[];
                        wishes: {
                            id: string;
                            title: string;
                            year: number | null;
                            tmdbId: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            preferredFormat: ("DVD" | "BLURAY" | "UHD4K" | "VHS") | null;
                            note: string;
                            /** Format: date-time */
                            createdAt: string;
                            /** Format: date-time */
                            updatedAt: string;
                        }[];
                        /** @description Ids of deleted items and wishes */
                        removed: string[];
                        /**
                         * @description The plan in force
                         * @enum {string}
                         */
                        plan: "free" | "pro";
                        /**
                         * Format: date-time
                         * @description The server's time, by which a device corrects its `editedAt`
                         */
                        now: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "sync.save": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    operations: ({
                        /** @enum {string} */
                        list: "items" | "wishes";
                        /** @enum {string} */
                        action: "add" | "edit" | "remove";
                        /** Format: uuid */
                        rowId: string;
                        /** @description The body of that list's POST or PATCH */
                        fields?: {
                            [key: string]: unknown;
                        } | null;
                        /**
                         * Format: date-time
                         * @description Each field keeps the value of its latest edit; capped at the present
                         */
                        editedAt?: string;
                        /** @description Names its result, and makes a repeated edit harmless */
                        id: string;
                    } | ({
                        /** @description Names its result, and makes a repeated edit harmless */
                        id: string;
                    } & {
                        [key: string]: unknown;
                    }))[];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description In order */
                        results: {
                            id: string;
                            error?: {
                                /** @enum {string} */
                                code: "INVALID_INPUT" | "NOT_FOUND" | "FORBIDDEN" | "TOO_LARGE" | "TOO_MUCH_WORK" | "RATE_LIMITED" | "SERVER_FAULT" | "DATABASE_UNAVAILABLE" | "STORAGE_FULL" | "SIGNED_OUT" | "ACCOUNT_DELETED" | "ACCOUNT_SUSPENDED" | "WRONG_CREDENTIALS" | "LINK_EXPIRED" | "EMAIL_TAKEN" | "WRONG_PASSWORD" | "FRESH_SIGN_IN_NEEDED" | "MAIL_UNAVAILABLE" | "MOVIE_NOT_FOUND" | "MOVIES_UNAVAILABLE" | "ALREADY_DELETED" | "WISH_LIMIT_REACHED" | "ID_TAKEN" | "FREE_LIMIT_REACHED" | "PRO_REQUIRED" | "BILLING_OFF" | "INSIGHTS_UNAVAILABLE" | "FILE_TOO_LARGE" | "FILE_UNREADABLE" | "IMPORT_RUNNING" | "IMPORT_EXPIRED" | "BARCODE_INVALID" | "VERIFIED_RECENTLY" | "ALREADY_LISTED" | "LISTING_ENDED" | "OWN_LISTING" | "TOO_MANY_PHOTOS" | "PHOTO_LIMIT_REACHED" | "PHOTO_TOO_LARGE" | "PHOTO_TOO_MANY_PIXELS" | "NOT_A_PHOTO" | "BLOCKED" | "COLLECTOR_LEFT" | "PROFILE_PRIVATE";
                                status: number;
                                message: string;
                            };
                        }[];
                        /**
                         * Format: date-time
                         * @description The server's time, by which a device corrects its `editedAt`
                         */
                        now: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 413 */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "TOO_LARGE";
                        /** @constant */
                        status: 413;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "system.health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        catalogue: {
                            films: number;
                            warming: boolean;
                            /** @enum {string} */
                            source: "tmdb" | "starter";
                        };
                        /** @enum {string} */
                        mail: "smtp" | "log" | "none";
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "wishes.list": {
        parameters: {
            query?: {
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        wishes: {
                            id: string;
                            title: string;
                            year: number | null;
                            tmdbId: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            contents: {
                                tmdbId: number | null;
                                title: string;
                                year: number | null;
                                posterPath: string | null;
                                genreIds: number[];
                                /** @enum {string} */
                                kind: "film" | "series";
                                seasons?: number[];
                            }[];
                            preferredFormat: ("DVD" | "BLURAY" | "UHD4K" | "VHS") | null;
                            note: string;
                            /** Format: date-time */
                            createdAt: string;
                            /** Format: date-time */
                            updatedAt: string;
                        }[];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "wishes.add": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title?: string;
                    year?: number | null;
                    posterPath?: string | null;
                    genreIds?: number[];
                    contents?: {
                        /** @enum {string} */
                        kind: "film" | "series";
                        tmdbId?: number | null;
                        title?: string;
                        year?: number | null;
                        posterPath?: string | null;
                        genreIds?: number[];
                        /** @description Of a series. Left out, it is all of them */
                        seasons?: number[];
                    }[];
                    preferredFormat?: ("DVD" | "BLURAY" | "UHD4K" | "VHS") | null;
                    note?: string | null;
                    /** @description Short for contents of that one film */
                    tmdbId?: number | null;
                    /**
                     * Format: uuid
                     * @description Chosen by the caller, so that a repeated request adds nothing
                     */
                    id?: string;
                    /**
                     * Format: date-time
                     * @description When it was saved offline; capped at the present
                     */
                    createdAt?: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        title: string;
                        year: number | null;
                        tmdbId: number | null;
                        posterPath: string | null;
                        genreIds: number[];
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        preferredFormat: ("DVD" | "BLURAY" | "UHD4K" | "VHS") | null;
                        note: string;
                        /** Format: date-time */
                        createdAt: string;
                        /** Format: date-time */
                        updatedAt: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIE_NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 409 */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "ID_TAKEN";
                        /** @constant */
                        status: 409;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 410 */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "ALREADY_DELETED";
                        /** @constant */
                        status: 410;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIES_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "wishes.remove": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        title: string;
                        year: number | null;
                        tmdbId: number | null;
                        posterPath: string | null;
                        genreIds: number[];
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        preferredFormat: ("DVD" | "BLURAY" | "UHD4K" | "VHS") | null;
                        note: string;
                        /** Format: date-time */
                        createdAt: string;
                        /** Format: date-time */
                        updatedAt: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
    "wishes.edit": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /**
                     * Format: date-time
                     * @description Each field keeps the value of its latest edit; capped at the present
                     */
                    editedAt?: string;
                    /**
                     * Format: uuid
                     * @description Chosen by the caller, so that a repeated edit changes nothing
                     */
                    editId?: string;
                    title?: string;
                    year?: number | null;
                    posterPath?: string | null;
                    genreIds?: number[];
                    contents?: {
                        /** @enum {string} */
                        kind: "film" | "series";
                        tmdbId?: number | null;
                        title?: string;
                        year?: number | null;
                        posterPath?: string | null;
                        genreIds?: number[];
                        /** @description Of a series. Left out, it is all of them */
                        seasons?: number[];
                    }[];
                    preferredFormat?: ("DVD" | "BLURAY" | "UHD4K" | "VHS") | null;
                    note?: string | null;
                    /** @description Short for contents of that one film */
                    tmdbId?: number | null;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        id: string;
                        title: string;
                        year: number | null;
                        tmdbId: number | null;
                        posterPath: string | null;
                        genreIds: number[];
                        contents: {
                            tmdbId: number | null;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            /** @enum {string} */
                            kind: "film" | "series";
                            seasons?: number[];
                        }[];
                        preferredFormat: ("DVD" | "BLURAY" | "UHD4K" | "VHS") | null;
                        note: string;
                        /** Format: date-time */
                        createdAt: string;
                        /** Format: date-time */
                        updatedAt: string;
                    };
                };
            };
            /** @description 400 */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "INVALID_INPUT";
                        /** @constant */
                        status: 400;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 401 */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "SIGNED_OUT" | "ACCOUNT_DELETED";
                        /** @constant */
                        status: 401;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 404 */
            404: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "NOT_FOUND" | "MOVIE_NOT_FOUND";
                        /** @constant */
                        status: 404;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 410 */
            410: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "ALREADY_DELETED";
                        /** @constant */
                        status: 410;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 429 */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "RATE_LIMITED";
                        /** @constant */
                        status: 429;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
            /** @description 503 */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {unknown} */
                        code: "MOVIES_UNAVAILABLE";
                        /** @constant */
                        status: 503;
                        message: string;
                        data?: components["schemas"]["RefusalDetail"];
                    };
                };
            };
        };
    };
}

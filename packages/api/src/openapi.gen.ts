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
        /** Give a password to an account that has none */
        post: operations["auth.setPassword"];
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
         * Find a film by what is printed on its case
         * @description Ranks the server's index and TMDB's results as one list. With `source=index` it does not wait for TMDB.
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
         * @description Answers one match for each line, in the same order.
         */
        post: operations["movies.match"];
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
                        code: "SIGNED_OUT";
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
                        code: "SIGNED_OUT";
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
                        code: "SIGNED_OUT";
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
                        code: "SIGNED_OUT";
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
                        code: "SIGNED_OUT";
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
                        results: {
                            tmdbId: number;
                            title: string;
                            year: number | null;
                            posterPath: string | null;
                            genreIds: number[];
                            originalTitle: string | null;
                        }[];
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
                        code: "SIGNED_OUT";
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
                        code: "SIGNED_OUT";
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
            query?: never;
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
                        originalTitle: string | null;
                        backdropPath: string | null;
                        overview: string;
                        director: string | null;
                        runtime: number | null;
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
                        code: "SIGNED_OUT";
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
                        mail: "smtp" | "log";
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
}

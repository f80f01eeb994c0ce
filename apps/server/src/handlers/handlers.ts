import { accountHandlers } from "./account";
import { authHandlers } from "./auth";
import { billingHandlers } from "./billing";
import { chatHandlers } from "./chat";
import { discoverHandlers } from "./discover";
import { factsHandlers } from "./facts";
import { feedHandlers } from "./feed";
import { importsHandlers } from "./imports";
import { insightsHandlers } from "./insights";
import { itemsHandlers } from "./items";
import { listingsHandlers } from "./listings";
import { moderationHandlers } from "./moderation";
import { moviesHandlers } from "./movies";
import { peopleHandlers } from "./people";
import { releasesHandlers } from "./releases";
import { syncHandlers } from "./sync";
import { systemHandlers } from "./system";
import { wishesHandlers } from "./wishes";

export const handlers = {
  account: accountHandlers,
  auth: authHandlers,
  billing: billingHandlers,
  chat: chatHandlers,
  discover: discoverHandlers,
  facts: factsHandlers,
  feed: feedHandlers,
  imports: importsHandlers,
  insights: insightsHandlers,
  items: itemsHandlers,
  listings: listingsHandlers,
  moderation: moderationHandlers,
  movies: moviesHandlers,
  people: peopleHandlers,
  releases: releasesHandlers,
  sync: syncHandlers,
  system: systemHandlers,
  wishes: wishesHandlers,
};

import { accountContract } from "./contract/account";
import { authContract } from "./contract/auth";
import { billingContract } from "./contract/billing";
import { chatContract } from "./contract/chat";
import { discoverContract } from "./contract/discover";
import { factsContract } from "./contract/facts";
import { feedContract } from "./contract/feed";
import { importsContract } from "./contract/imports";
import { insightsContract } from "./contract/insights";
import { itemsContract } from "./contract/items";
import { listingsContract } from "./contract/listings";
import { moderationContract } from "./contract/moderation";
import { moviesContract } from "./contract/movies";
import { peopleContract } from "./contract/people";
import { releasesContract } from "./contract/releases";
import { syncContract } from "./contract/sync";
import { systemContract } from "./contract/system";
import { wishesContract } from "./contract/wishes";

export const routes = {
  account: accountContract,
  auth: authContract,
  billing: billingContract,
  chat: chatContract,
  discover: discoverContract,
  facts: factsContract,
  feed: feedContract,
  imports: importsContract,
  insights: insightsContract,
  items: itemsContract,
  listings: listingsContract,
  moderation: moderationContract,
  movies: moviesContract,
  people: peopleContract,
  releases: releasesContract,
  sync: syncContract,
  system: systemContract,
  wishes: wishesContract,
};

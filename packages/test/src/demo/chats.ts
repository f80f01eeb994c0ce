import { sql } from "drizzle-orm";

import { ok, type TestCollector } from "../client";
import { MINUTE } from "../clock";
import { askAbout, say } from "../deals";
import type { TestShelf } from "../shelf";
import type { SeedStep } from "./users";

/** The items were inserted at once, so their feed events are recorded again, each at its own date. */
async function spreadEvents({ deps: { db } }: TestShelf): Promise<void> {
  await db.execute(sql`DELETE FROM activity_events`);
  await db.execute(sql`
    SELECT record_events(actor, kind::event_kind, ARRAY[item], listing, at) FROM (
      SELECT owner_id AS actor, 'item_added' AS kind, id AS item, NULL::uuid AS listing, created_at AS at FROM items
      UNION ALL
      SELECT seller_id, 'listing_created', item_id, id, created_at FROM listings WHERE status = 'active'
      ORDER BY at
    ) history`);
}

/** The two alternate, the buyer first. All but the last line has been read. */
async function seedChat(
  shelf: TestShelf,
  buyer: TestCollector,
  seller: TestCollector,
  lines: string[],
): Promise<void> {
  const { listings } = await ok(seller.api.GET("/me/listings"));
  const listing = listings.find(({ status }) => status === "active");
  if (!listing) throw new Error(`${seller.displayName} has nothing to sell`);
  const id = await askAbout(buyer, { listingId: listing.id });

  for (const [n, line] of lines.entries()) {
    const speaker = n % 2 === 0 ? buyer : seller;
    if (n > 0) {
      const read = { params: { path: { id } }, body: { position: n } };
      await ok(speaker.api.POST("/conversations/{id}/read", read));
    }
    await say(speaker, id, line);
    shelf.clock.advance(7 * MINUTE);
  }
}

export const seedChats: SeedStep = async (shelf, { you, mara, theo, ines }) => {
  await spreadEvents(shelf);
  shelf.clock.advance(-90 * MINUTE);
  await seedChat(shelf, you, theo, [
    "Hi Theo, does it play all the way through?",
    "It does. I watched it last month, and there isn't a mark on it.",
    "Great. Let me check my shelf and I'll come back to you.",
  ]);
  await seedChat(shelf, you, mara, [
    "Is this still available?",
    "Yes! It has only been played once.",
    "Does it come with the slipcover? That's what mine is missing.",
    "It does, and the booklet. I can post it on Friday.",
  ]);
  await seedChat(shelf, ines, you, ["Hello! Would you post this to Porto? I'm happy to cover it."]);
  shelf.clock.set(new Date());
};

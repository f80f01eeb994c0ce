// What Shelf 1.0.0 wrote to a browser's storage, for a collector with a full free shelf and unsent work.
// The 147 discs that only filled the shelf are cut out.
import stores from "./device-v1.json" with { type: "json" };

/** Its values, as if that account had stored them. */
export function storedByVersion1(
  accountId: string,
): { storeId: string; key: string; text: string }[] {
  const formerId = stores["shelf.device"]["account.v1"].id;
  return Object.entries(stores).flatMap(([store, values]) =>
    Object.entries(values).map(([key, value]) => ({
      storeId: store.replace(formerId, accountId),
      key,
      text: JSON.stringify(value).replace(formerId, accountId),
    })),
  );
}

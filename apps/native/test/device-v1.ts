// What version 1 of the app stored for one collector with a full free shelf, less the 147 discs that filled it.
import stores from "./device-v1.json" with { type: "json" };

/** Each value as `{ storeId, key, text }`, given to another account. */
export function storedByVersion1(accountId) {
  const formerId = stores["shelf.device"]["account.v1"].id;
  return Object.entries(stores).flatMap(([store, values]) =>
    Object.entries(values).map(([key, value]) => ({
      storeId: store.replace(formerId, accountId),
      key,
      text: JSON.stringify(value).replace(formerId, accountId),
    })),
  );
}

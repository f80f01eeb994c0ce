/** The SQL functions that the migrations leave in place. Drizzle has no way to declare one. */
export const FUNCTIONS: string[] = [
  // Accounts
  "plan_in_force",
  "open_profile",
  "announce_ended_session",
  "delete_links",
  "end_earlier_links",

  // Items and wishes
  "give_version",
  "record_versions",
  "leave_tombstones",
  "keep_free_limit",
  "lower_item_count",
  "iso_time",
  "store_item_json",
  "store_wish_json",

  // Listings and follows
  "guard_listing",
  "mark_listed_item",
  "copy_item_to_listing",
  "lock_pair",
  "guard_follow",
  "end_follows",
  "announce_ended_follow",
  "search_words",
  "search_query",
  "content_keys",

  // Facts
  "work_ids",
  "add_work_refs",
  "change_work_refs",
  "remove_work_refs",

  // The feed and chats
  "refold_burst",
  "record_events",
  "record_added_items",
  "record_new_listing",
  "forget_withdrawn_listing",
  "refold_after_delete",
  "announce_privacy_change",
  "tell_members",
  "announce_ended_listing",
  "announce_block",
  "member_left",
  "append_message",
];

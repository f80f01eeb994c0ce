CREATE FUNCTION guard_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.item_id IS NULL THEN
    -- The foreign key empties item_id when the item is deleted.
    IF TG_OP = 'UPDATE' AND NEW.status IN ('active', 'reserved') THEN
      NEW.status := 'withdrawn';
    END IF;
  ELSIF NOT EXISTS (SELECT FROM items WHERE id = NEW.item_id AND owner_id = NEW.seller_id) THEN
    RAISE check_violation USING MESSAGE = 'Only its owner can list an item', CONSTRAINT = 'listing_own_item';
  END IF;
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER guard_listing BEFORE INSERT OR UPDATE OF item_id, seller_id ON listings
FOR EACH ROW EXECUTE FUNCTION guard_listing();
--> statement-breakpoint
-- The item names its live listing, which is how devices learn what is listed.
CREATE FUNCTION mark_listed_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status IN ('active', 'reserved') THEN
    UPDATE items SET listing_id = NEW.id WHERE id = NEW.item_id AND listing_id IS DISTINCT FROM NEW.id;
  ELSE
    UPDATE items SET listing_id = NULL WHERE id = NEW.item_id AND listing_id = NEW.id;
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER mark_listed_item AFTER INSERT OR UPDATE OF status ON listings
FOR EACH ROW EXECUTE FUNCTION mark_listed_item();
--> statement-breakpoint
CREATE FUNCTION copy_item_to_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE listings
  SET (tmdb_id, title, year, poster_path, format, edition, condition)
    = (NEW.tmdb_id, NEW.title, NEW.year, NEW.poster_path, NEW.format, NEW.edition, NEW.condition)
  WHERE id = NEW.listing_id;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER copy_item_to_listing
AFTER UPDATE OF tmdb_id, title, year, poster_path, format, edition, condition ON items
FOR EACH ROW WHEN (NEW.listing_id IS NOT NULL) EXECUTE FUNCTION copy_item_to_listing();
--> statement-breakpoint
-- A follow and a block between the same two people take turns, so neither slips past the other.
CREATE FUNCTION lock_pair(one uuid, other uuid) RETURNS void LANGUAGE sql AS $$
  SELECT pg_advisory_xact_lock(hashtextextended(least(one, other)::text || greatest(one, other)::text, 0))
$$;
--> statement-breakpoint
CREATE FUNCTION guard_follow() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_pair(NEW.follower_id, NEW.followee_id);
  IF EXISTS (
    SELECT FROM blocks
    WHERE (blocker_id, blocked_id) IN ((NEW.follower_id, NEW.followee_id), (NEW.followee_id, NEW.follower_id))
  ) THEN
    RAISE check_violation USING MESSAGE = 'One has blocked the other', CONSTRAINT = 'follow_unblocked';
  ELSIF EXISTS (SELECT FROM profiles WHERE id = NEW.followee_id AND NOT is_public) THEN
    RAISE check_violation USING MESSAGE = 'The profile is private', CONSTRAINT = 'follow_public';
  END IF;
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER guard_follow BEFORE INSERT ON follows FOR EACH ROW EXECUTE FUNCTION guard_follow();
--> statement-breakpoint
CREATE FUNCTION end_follows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_pair(NEW.blocker_id, NEW.blocked_id);
  DELETE FROM follows
  WHERE (follower_id, followee_id) IN ((NEW.blocker_id, NEW.blocked_id), (NEW.blocked_id, NEW.blocker_id));
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER end_follows AFTER INSERT ON blocks FOR EACH ROW EXECUTE FUNCTION end_follows();

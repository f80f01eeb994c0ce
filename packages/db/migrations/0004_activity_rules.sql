-- Leaves only the five newest events of a burst showing. It reads a few rows, however long the burst.
CREATE FUNCTION refold_burst(which uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE activity_events SET folded = edge.place > 5
  FROM (
    SELECT id, row_number() OVER (ORDER BY id DESC) AS place FROM (
      (SELECT id FROM activity_events WHERE burst = which AND NOT folded)
      UNION ALL
      (SELECT id FROM activity_events WHERE burst = which AND folded ORDER BY id DESC LIMIT 5)
    ) near
  ) edge
  WHERE activity_events.id = edge.id AND folded <> (edge.place > 5);
END
$$;
--> statement-breakpoint
-- An event joins the burst of the actor's last one of its kind, if that was under ten minutes ago.
CREATE FUNCTION record_event(actor uuid, what event_kind, item uuid, listing uuid, at timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  open_burst uuid;
BEGIN
  SELECT burst INTO open_burst
  FROM (SELECT * FROM activity_events WHERE actor_id = actor AND NOT folded ORDER BY id DESC LIMIT 20) latest
  WHERE kind = what AND created_at > at - interval '10 minutes'
  ORDER BY id DESC LIMIT 1;

  INSERT INTO activity_events (actor_id, kind, item_id, listing_id, burst, created_at)
  VALUES (actor, what, item, listing, coalesce(open_burst, gen_random_uuid()), at);
  IF open_burst IS NOT NULL THEN
    -- A new event can only push others out, which is far cheaper to find than a whole refold.
    UPDATE activity_events SET folded = true WHERE id = ANY (ARRAY(
      SELECT id FROM activity_events WHERE burst = open_burst AND NOT folded ORDER BY id DESC OFFSET 5
    ));
  END IF;
  PERFORM pg_notify('feed_changed', actor::text);
END
$$;
--> statement-breakpoint
-- A new row's updated_at is the server's present time; its created_at may be a device's.
CREATE FUNCTION record_added_items() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM record_event(owner_id, 'item_added', added.id, NULL, updated_at)
  FROM added JOIN profiles ON profiles.id = added.owner_id
  WHERE is_public;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER record_added_items AFTER INSERT ON items REFERENCING NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION record_added_items();
--> statement-breakpoint
CREATE FUNCTION record_new_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM record_event(NEW.seller_id, 'listing_created', NEW.item_id, NEW.id, NEW.created_at)
  FROM profiles WHERE id = NEW.seller_id AND is_public;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER record_new_listing AFTER INSERT ON listings
FOR EACH ROW WHEN (NEW.item_id IS NOT NULL) EXECUTE FUNCTION record_new_listing();
--> statement-breakpoint
CREATE FUNCTION forget_withdrawn_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM activity_events WHERE listing_id = NEW.id;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER forget_withdrawn_listing AFTER UPDATE OF status ON listings
FOR EACH ROW WHEN (NEW.status = 'withdrawn') EXECUTE FUNCTION forget_withdrawn_listing();
--> statement-breakpoint
-- Followers hear nothing of a private collector, and there is nothing to refold for one who has left.
CREATE FUNCTION close_up_feed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refold_burst(OLD.burst) FROM profiles WHERE id = OLD.actor_id AND NOT OLD.folded;
  PERFORM pg_notify('feed_changed', id::text) FROM profiles WHERE id = OLD.actor_id AND is_public;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER close_up_feed AFTER DELETE ON activity_events
FOR EACH ROW EXECUTE FUNCTION close_up_feed();
--> statement-breakpoint
CREATE FUNCTION announce_privacy_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('feed_changed', NEW.id::text);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER announce_privacy_change AFTER UPDATE OF is_public ON profiles
FOR EACH ROW WHEN (OLD.is_public <> NEW.is_public) EXECUTE FUNCTION announce_privacy_change();
--> statement-breakpoint
CREATE FUNCTION tell_members(chat uuid, buyer uuid, seller uuid, news text) RETURNS void LANGUAGE sql AS $$
  SELECT pg_notify('chat', json_build_object(
    'to', array_remove(ARRAY[buyer, seller], NULL),
    'frame', json_build_object('type', news, 'conversationId', chat))::text)
$$;
--> statement-breakpoint
CREATE FUNCTION announce_ended_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM tell_members(id, buyer_id, seller_id, 'conversation:changed') FROM conversations
  WHERE listing_id = NEW.id;
  RETURN NULL;
END
$$;
--> statement-breakpoint
-- Not "OF status", which would miss a listing withdrawn by the deletion of its item.
CREATE TRIGGER announce_ended_listing AFTER UPDATE ON listings
FOR EACH ROW WHEN (OLD.status <> NEW.status AND NEW.status IN ('closed', 'withdrawn'))
EXECUTE FUNCTION announce_ended_listing();
--> statement-breakpoint
CREATE FUNCTION announce_block() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  one uuid := coalesce(NEW.blocker_id, OLD.blocker_id);
  other uuid := coalesce(NEW.blocked_id, OLD.blocked_id);
BEGIN
  PERFORM tell_members(id, buyer_id, seller_id, 'conversation:changed') FROM conversations
  WHERE (buyer_id, seller_id) IN ((one, other), (other, one));
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER announce_block AFTER INSERT OR DELETE ON blocks
FOR EACH ROW EXECUTE FUNCTION announce_block();
--> statement-breakpoint
-- A member has deleted their account. The other is told, and with nobody left the conversation goes.
CREATE FUNCTION member_left() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.buyer_id IS NULL AND NEW.seller_id IS NULL THEN
    DELETE FROM conversations WHERE id = NEW.id;
  ELSE
    PERFORM tell_members(NEW.id, NEW.buyer_id, NEW.seller_id, 'conversation:left');
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER member_left AFTER UPDATE OF buyer_id, seller_id ON conversations
FOR EACH ROW WHEN (NEW.buyer_id IS NULL OR NEW.seller_id IS NULL) EXECUTE FUNCTION member_left();

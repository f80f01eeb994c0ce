-- The lock lasts until commit, so no reader sees one of an owner's versions before an earlier one.
CREATE FUNCTION give_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM profiles WHERE id = NEW.owner_id FOR NO KEY UPDATE;
  NEW.version := nextval('row_versions');
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER give_version BEFORE INSERT OR UPDATE ON items
FOR EACH ROW EXECUTE FUNCTION give_version();
--> statement-breakpoint
CREATE TRIGGER give_version BEFORE INSERT OR UPDATE ON wishes
FOR EACH ROW EXECUTE FUNCTION give_version();
--> statement-breakpoint
CREATE TRIGGER give_version BEFORE INSERT ON tombstones
FOR EACH ROW EXECUTE FUNCTION give_version();
--> statement-breakpoint
-- The join leaves none behind when the whole account is going.
CREATE FUNCTION leave_tombstones() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO tombstones (owner_id, id)
  SELECT gone.owner_id, gone.id FROM gone JOIN profiles ON profiles.id = gone.owner_id
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER leave_tombstones AFTER DELETE ON items REFERENCING OLD TABLE AS gone
FOR EACH STATEMENT EXECUTE FUNCTION leave_tombstones();
--> statement-breakpoint
CREATE TRIGGER leave_tombstones AFTER DELETE ON wishes REFERENCING OLD TABLE AS gone
FOR EACH STATEMENT EXECUTE FUNCTION leave_tombstones();
--> statement-breakpoint
-- AFTER, so that an insert which adds nothing is never refused. Raising the count locks the profile,
-- which makes simultaneous adds take turns. A new row's updated_at is the server's present time.
CREATE FUNCTION keep_free_limit() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  shelf record;
BEGIN
  FOR shelf IN
    UPDATE profiles SET item_count = item_count + batch.size
    FROM (SELECT owner_id, count(*) AS size, max(updated_at) AS at FROM added GROUP BY owner_id) batch
    WHERE profiles.id = batch.owner_id
    RETURNING item_count, plan_in_force(plan, pro_until, batch.at) AS plan
  LOOP
    IF shelf.item_count > 150 AND shelf.plan = 'free' THEN
      RAISE check_violation USING MESSAGE = 'The free shelf is full', CONSTRAINT = 'free_item_limit';
    END IF;
  END LOOP;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER keep_free_limit AFTER INSERT ON items REFERENCING NEW TABLE AS added
FOR EACH STATEMENT EXECUTE FUNCTION keep_free_limit();
--> statement-breakpoint
CREATE FUNCTION free_places() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE profiles SET item_count = item_count - batch.size
  FROM (SELECT owner_id, count(*) AS size FROM gone GROUP BY owner_id) batch
  WHERE profiles.id = batch.owner_id;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER free_places AFTER DELETE ON items REFERENCING OLD TABLE AS gone
FOR EACH STATEMENT EXECUTE FUNCTION free_places();

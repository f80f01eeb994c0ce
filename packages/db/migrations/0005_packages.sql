ALTER TABLE items
  ADD COLUMN contents jsonb DEFAULT '[]'::jsonb NOT NULL,
  ADD COLUMN extra_formats format[] DEFAULT '{}' NOT NULL,
  ADD COLUMN store text,
  ADD COLUMN location text,
  ADD COLUMN region text,
  ADD COLUMN tags text[] DEFAULT '{}' NOT NULL,
  ADD COLUMN watched boolean DEFAULT false NOT NULL,
  ADD COLUMN lent_to text,
  ADD COLUMN import_id uuid,
  ADD COLUMN api_json json,
  ADD CONSTRAINT item_contents CHECK (jsonb_array_length(contents) <= 200),
  ADD CONSTRAINT item_extra_formats CHECK (format <> ALL (extra_formats)),
  ADD CONSTRAINT item_store_length CHECK (char_length(store) BETWEEN 1 AND 100),
  ADD CONSTRAINT item_location_length CHECK (char_length(location) BETWEEN 1 AND 100),
  ADD CONSTRAINT item_region_length CHECK (char_length(region) BETWEEN 1 AND 40),
  ADD CONSTRAINT item_lent_to_length CHECK (char_length(lent_to) BETWEEN 1 AND 100),
  ADD CONSTRAINT item_tags CHECK (cardinality(tags) <= 50);
--> statement-breakpoint
CREATE INDEX items_by_barcode ON items (owner_id, barcode) WHERE barcode IS NOT NULL;
--> statement-breakpoint
ALTER TABLE wishes
  ADD COLUMN contents jsonb DEFAULT '[]'::jsonb NOT NULL,
  ADD COLUMN api_json json,
  ALTER COLUMN tmdb_id DROP NOT NULL,
  ADD CONSTRAINT wish_contents CHECK (jsonb_array_length(contents) <= 200);
--> statement-breakpoint
ALTER TABLE tombstones ADD COLUMN replaced_by uuid;
--> statement-breakpoint
DROP INDEX items_by_film, wishes_by_film;
--> statement-breakpoint
DROP TABLE skipped_versions;
--> statement-breakpoint
DROP SEQUENCE row_versions;
--> statement-breakpoint
CREATE TABLE version_ranges (
  owner_id uuid NOT NULL
    CONSTRAINT version_ranges_owner_id_profiles_id_fk REFERENCES profiles (id) ON DELETE CASCADE,
  first bigint NOT NULL,
  last bigint NOT NULL,
  CONSTRAINT version_ranges_owner_id_last_pk PRIMARY KEY (owner_id, last)
);
--> statement-breakpoint
-- A transaction counts on from the present microsecond, which no restore turns back, so no version is
-- given twice. It keeps its count in settings of its own, so only an owner's first row costs a query.
CREATE OR REPLACE FUNCTION give_version() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  latest bigint := nullif(current_setting('shelf.version', true), '');
BEGIN
  IF current_setting('shelf.owner', true) IS DISTINCT FROM NEW.owner_id::text THEN
    -- The lock lasts until commit, so no reader sees one of an owner's versions before an earlier one.
    PERFORM FROM profiles WHERE id = NEW.owner_id FOR NO KEY UPDATE;
    PERFORM set_config('shelf.owner', NEW.owner_id::text, true);
    SELECT greatest(latest, max(last), extract(epoch FROM clock_timestamp()) * 1000000) INTO latest
    FROM version_ranges WHERE owner_id = NEW.owner_id;
  END IF;
  NEW.version := set_config('shelf.version', (latest + 1)::text, true);
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE OR REPLACE TRIGGER give_version BEFORE INSERT OR UPDATE ON tombstones
FOR EACH ROW EXECUTE FUNCTION give_version();
--> statement-breakpoint
-- The join records nothing when the whole account is going.
CREATE FUNCTION record_versions() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  owner uuid;
BEGIN
  FOR owner IN
    INSERT INTO version_ranges (owner_id, first, last)
    SELECT given.* FROM (SELECT owner_id, min(version), max(version) FROM written GROUP BY owner_id) given
    JOIN profiles ON profiles.id = given.owner_id
    RETURNING owner_id
  LOOP
    PERFORM pg_notify('shelf_changed', owner::text);
  END LOOP;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE FUNCTION iso_time(at timestamptz) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT to_char(at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;
--> statement-breakpoint
CREATE FUNCTION store_item_json() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT row_to_json(shown) INTO NEW.api_json FROM (SELECT
    NEW.id, NEW.title, NEW.year, NEW.tmdb_id "tmdbId", NEW.poster_path "posterPath", NEW.genre_ids "genreIds",
    NEW.contents, NEW.format, NEW.extra_formats "extraFormats", NEW.edition, NEW.condition, NEW.currency,
    NEW.purchase_price::text "purchasePrice", NEW.estimated_value::text "estimatedValue",
    NEW.purchase_date "purchaseDate", NEW.barcode, NEW.notes, NEW.store, NEW.location, NEW.region, NEW.tags,
    NEW.watched, NEW.lent_to "lentTo", NEW.import_id "importId", NEW.release_id "releaseId",
    NEW.listing_id "listingId", iso_time(NEW.created_at) "createdAt", iso_time(NEW.updated_at) "updatedAt"
  ) shown;
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER store_item_json BEFORE INSERT OR UPDATE ON items FOR EACH ROW EXECUTE FUNCTION store_item_json();
--> statement-breakpoint
CREATE FUNCTION store_wish_json() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT row_to_json(shown) INTO NEW.api_json FROM (SELECT
    NEW.id, NEW.title, NEW.year, NEW.tmdb_id "tmdbId", NEW.poster_path "posterPath", NEW.genre_ids "genreIds",
    NEW.contents, NEW.preferred_format "preferredFormat", NEW.note,
    iso_time(NEW.created_at) "createdAt", iso_time(NEW.updated_at) "updatedAt"
  ) shown;
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER store_wish_json BEFORE INSERT OR UPDATE ON wishes FOR EACH ROW EXECUTE FUNCTION store_wish_json();
--> statement-breakpoint
DO $$
DECLARE
  versioned text;
  action text;
BEGIN
  FOREACH versioned IN ARRAY ARRAY['items', 'wishes', 'tombstones'] LOOP
    FOREACH action IN ARRAY ARRAY['insert', 'update'] LOOP
      EXECUTE format(
        'CREATE TRIGGER record_versions_on_%1$s AFTER %1$s ON %2$I REFERENCING NEW TABLE AS written
         FOR EACH STATEMENT EXECUTE FUNCTION record_versions()', action, versioned);
    END LOOP;
  END LOOP;

  -- The film becomes the contents, and each group of fields takes the latest of its fields' stamps.
  FOREACH versioned IN ARRAY ARRAY['items', 'wishes'] LOOP
    EXECUTE format($update$
      UPDATE %I SET
        contents = CASE WHEN tmdb_id IS NULL THEN '[]' ELSE jsonb_build_array(jsonb_build_object(
          'kind', 'film', 'tmdbId', tmdb_id, 'title', title, 'year', year,
          'posterPath', poster_path, 'genreIds', genre_ids)) END,
        stamps = (
          SELECT coalesce(jsonb_object_agg(name, stamp), '{}') FROM (
            SELECT max(value::numeric) AS stamp, CASE
              WHEN key IN ('purchasePrice', 'estimatedValue', 'currency') THEN 'money'
              WHEN key IN ('tmdbId', 'title', 'year', 'posterPath', 'genreIds') THEN 'package'
              ELSE key END AS name
            FROM jsonb_each(stamps) GROUP BY name
          ) grouped)
    $update$, versioned);
  END LOOP;
END
$$;
--> statement-breakpoint
-- Like the rows above, tombstones get recorded versions. Every older cursor is unknown, and starts again.
UPDATE tombstones SET version = DEFAULT;
--> statement-breakpoint
DROP FUNCTION record_event;
--> statement-breakpoint
-- Events join the burst of the actor's last one of their kind, if that was under ten minutes ago.
CREATE FUNCTION record_events(actor uuid, what event_kind, item_ids uuid[], listing uuid, at timestamptz)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  open_burst uuid := coalesce((
    SELECT burst
    FROM (SELECT * FROM activity_events WHERE actor_id = actor AND NOT folded ORDER BY id DESC LIMIT 20) latest
    WHERE kind = what AND created_at > at - interval '10 minutes'
    ORDER BY id DESC LIMIT 1
  ), gen_random_uuid());
BEGIN
  INSERT INTO activity_events (actor_id, kind, item_id, listing_id, burst, folded, created_at)
  SELECT actor, what, item, listing, open_burst, place <= cardinality(item_ids) - 5, at
  FROM unnest(item_ids) WITH ORDINALITY AS added (item, place);
  -- New events can only push others out, which is far cheaper to find than a whole refold.
  UPDATE activity_events SET folded = true WHERE id = ANY (ARRAY(
    SELECT id FROM activity_events WHERE burst = open_burst AND NOT folded ORDER BY id DESC OFFSET 5
  ));
  PERFORM pg_notify('feed_changed', actor::text);
END
$$;
--> statement-breakpoint
-- A new row's updated_at is the server's present time; its created_at may be a device's.
CREATE OR REPLACE FUNCTION record_added_items() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM record_events(owner_id, 'item_added', ids, NULL, at)
  FROM (SELECT owner_id, array_agg(id ORDER BY version) AS ids, max(updated_at) AS at FROM added GROUP BY owner_id) batch
  JOIN profiles ON profiles.id = batch.owner_id
  WHERE is_public;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE OR REPLACE FUNCTION record_new_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM record_events(NEW.seller_id, 'listing_created', ARRAY[NEW.item_id], NEW.id, NEW.created_at)
  FROM profiles WHERE id = NEW.seller_id AND is_public;
  RETURN NULL;
END
$$;
--> statement-breakpoint
DROP FUNCTION close_up_feed CASCADE;
--> statement-breakpoint
-- Followers hear nothing of a private collector, and there is nothing to refold for one who has left.
CREATE FUNCTION refold_after_delete() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refold_burst(burst) FROM (SELECT DISTINCT actor_id, burst FROM gone WHERE NOT folded) shown
  JOIN profiles ON profiles.id = shown.actor_id;
  PERFORM pg_notify('feed_changed', id::text) FROM profiles
  WHERE id = ANY (ARRAY(SELECT DISTINCT actor_id FROM gone)) AND is_public;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER refold_after_delete AFTER DELETE ON activity_events REFERENCING OLD TABLE AS gone
FOR EACH STATEMENT EXECUTE FUNCTION refold_after_delete();
--> statement-breakpoint
ALTER FUNCTION free_places RENAME TO lower_item_count;
--> statement-breakpoint
ALTER TRIGGER free_places ON items RENAME TO lower_item_count;

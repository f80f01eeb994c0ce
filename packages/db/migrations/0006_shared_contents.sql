ALTER TABLE listings
  ADD COLUMN genre_ids integer[] DEFAULT '{}' NOT NULL,
  ADD COLUMN contents jsonb DEFAULT '[]'::jsonb NOT NULL,
  ADD COLUMN extra_formats format[] DEFAULT '{}' NOT NULL,
  ADD COLUMN region text;
--> statement-breakpoint
UPDATE listings SET genre_ids = items.genre_ids FROM items
WHERE items.id = listings.item_id AND items.contents -> 0 -> 'tmdbId' = to_jsonb(listings.tmdb_id);
--> statement-breakpoint
UPDATE listings SET contents = jsonb_build_array(jsonb_build_object(
  'kind', 'film', 'tmdbId', tmdb_id, 'title', title, 'year', year, 'posterPath', poster_path, 'genreIds', genre_ids))
WHERE tmdb_id IS NOT NULL;
--> statement-breakpoint
ALTER TABLE listings DROP COLUMN tmdb_id;
--> statement-breakpoint
-- Copies every column that the two tables have in common, except the three that are the listing's own.
-- A reserved listing keeps what was agreed.
CREATE OR REPLACE FUNCTION copy_item_to_listing() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  assignments text;
BEGIN
  SELECT string_agg(format('%1$I = ($1).%1$I', name), ', ') INTO assignments
  FROM listings, jsonb_object_keys(to_jsonb(listings)) name
  WHERE id = NEW.listing_id AND status = 'active' AND name NOT IN ('id', 'currency', 'created_at')
    AND name IN (SELECT jsonb_object_keys(to_jsonb(NEW)));
  IF assignments IS NOT NULL THEN
    EXECUTE format('UPDATE listings SET %s WHERE id = ($1).listing_id', assignments) USING NEW;
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
DROP TRIGGER IF EXISTS copy_item_to_listing ON items;
--> statement-breakpoint
CREATE TRIGGER copy_item_to_listing AFTER UPDATE ON items
FOR EACH ROW WHEN (NEW.listing_id = OLD.listing_id) EXECUTE FUNCTION copy_item_to_listing();
--> statement-breakpoint
ALTER TABLE conversations
  ADD COLUMN poster_path text,
  ADD COLUMN genre_ids integer[] DEFAULT '{}' NOT NULL,
  ADD COLUMN contents jsonb DEFAULT '[]'::jsonb NOT NULL,
  ADD COLUMN extra_formats format[] DEFAULT '{}' NOT NULL;
--> statement-breakpoint
UPDATE conversations
SET (poster_path, genre_ids, contents) = (listings.poster_path, listings.genre_ids, listings.contents)
FROM listings WHERE listings.id = conversations.listing_id;
--> statement-breakpoint
ALTER TABLE submissions
  ADD COLUMN works_found boolean DEFAULT true NOT NULL,
  ADD COLUMN from_item boolean DEFAULT false NOT NULL;
--> statement-breakpoint
-- An item made the claim if it was there first. Only a typed claim can have an edition year.
UPDATE submissions claim SET works_found = film IS NOT NULL, from_item = edition_year IS NULL AND EXISTS (
  SELECT FROM items
  WHERE (owner_id, barcode, format) = (claim.submitted_by, claim.barcode, claim.format)
    AND contents -> 0 -> 'tmdbId' = to_jsonb(claim.tmdb_id) AND created_at <= claim.created_at
);
--> statement-breakpoint
-- A person's latest claim on a barcode replaces those that they made on other formats.
DELETE FROM submissions earlier USING submissions later
WHERE (earlier.barcode, earlier.submitted_by) = (later.barcode, later.submitted_by)
  AND (earlier.created_at, earlier.id) < (later.created_at, later.id);
--> statement-breakpoint
ALTER TABLE submissions
  DROP CONSTRAINT one_submission_each,
  ADD CONSTRAINT one_submission_each UNIQUE (barcode, submitted_by);
--> statement-breakpoint
DELETE FROM releases
WHERE NOT EXISTS (SELECT FROM submissions WHERE (barcode, format) = (releases.barcode, releases.format))
  AND NOT EXISTS (SELECT FROM items WHERE release_id = releases.id);
--> statement-breakpoint
ALTER TABLE releases ADD COLUMN submitters integer DEFAULT 1 NOT NULL;
--> statement-breakpoint
-- 0 where the release's film no longer leads. Its items keep it, and a scan passes it over or judges it afresh.
UPDATE releases SET submitters = coalesce((
  SELECT count(*) FILTER (WHERE tmdb_id = releases.tmdb_id) AS agreeing FROM submissions
  WHERE (barcode, format) = (releases.barcode, releases.format)
  GROUP BY tmdb_id ORDER BY count(*) DESC, agreeing DESC LIMIT 1
), 0);
--> statement-breakpoint
DO $$
DECLARE
  claims text;
BEGIN
  FOREACH claims IN ARRAY ARRAY['submissions', 'releases'] LOOP
    EXECUTE format($steps$
      ALTER TABLE %1$I
        ADD COLUMN title text,
        ADD COLUMN year integer,
        ADD COLUMN poster_path text,
        ADD COLUMN genre_ids integer[] DEFAULT '{}' NOT NULL,
        ADD COLUMN contents jsonb DEFAULT '[]'::jsonb NOT NULL,
        ADD COLUMN extra_formats format[] DEFAULT '{}' NOT NULL,
        ADD COLUMN region text;
      UPDATE %1$I SET film = jsonb_build_object(
        'tmdbId', tmdb_id, 'title', 'Unknown film', 'year', NULL, 'posterPath', NULL, 'genreIds', genre_ids)
      WHERE film IS NULL;
      UPDATE %1$I SET
        title = film ->> 'title',
        year = (film ->> 'year')::integer,
        poster_path = film ->> 'posterPath',
        genre_ids = ARRAY(SELECT jsonb_array_elements_text(film -> 'genreIds')::integer),
        contents = jsonb_build_array(film || '{"kind": "film"}');
      ALTER TABLE %1$I ALTER COLUMN title SET NOT NULL, DROP COLUMN tmdb_id, DROP COLUMN film;
    $steps$, claims);
  END LOOP;
END
$$;

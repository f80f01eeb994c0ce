ALTER TABLE reports DROP CONSTRAINT one_report_each;
--> statement-breakpoint
CREATE INDEX reports_by_reporter ON reports (reporter_id);
--> statement-breakpoint
CREATE TABLE uploads (
  url text PRIMARY KEY NOT NULL,
  owner_id uuid NOT NULL
    CONSTRAINT uploads_owner_id_profiles_id_fk REFERENCES profiles (id) ON DELETE CASCADE,
  created_at timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX uploads_by_owner ON uploads (owner_id, created_at);
--> statement-breakpoint
-- Any change of status writes the item, so that a listing that is no longer reserved catches up with it.
CREATE OR REPLACE FUNCTION mark_listed_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status NOT IN ('active', 'reserved') THEN
    UPDATE items SET listing_id = NULL WHERE id = NEW.item_id AND listing_id = NEW.id;
  ELSIF NEW.status IS DISTINCT FROM OLD.status THEN
    UPDATE items SET listing_id = NEW.id WHERE id = NEW.item_id;
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
-- The words without case or accents. Punctuation becomes `gap`: a space splits at it, and '' joins across it.
-- Each is cut short, since a tsvector refuses a word of over 2 KB.
CREATE FUNCTION search_words(phrase text, gap text) RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
  SELECT array_remove(regexp_split_to_array(regexp_replace(
    regexp_replace(lower(normalize(replace(phrase, '&', ' and '), NFKD)), '[\u0300-\u036f]', '', 'g'),
    '[[:punct:]<>|\u00a1-\u00bf\u2010-\u205e]', gap, 'g'), '\s+'), '')::varchar(100)[]::text[]
$$;
--> statement-breakpoint
-- Every word must be there, and the last may be half typed. NULL, which matches nothing, for no words.
CREATE FUNCTION search_query(typed text) RETURNS tsquery LANGUAGE sql IMMUTABLE AS $$
  SELECT (nullif(array_to_string(search_words(typed, ' '), ' & '), '') || ':*')::tsquery
$$;
--> statement-breakpoint
-- One key for each film and each season. A title stands in for an id that TMDB lacks.
CREATE FUNCTION content_keys(title text, contents jsonb) RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
  SELECT coalesce(
    array_agg(concat_ws(':', coalesce(work ->> 'tmdbId', lower(work ->> 'title')), work ->> 'kind', season)),
    ARRAY[lower(title)])
  FROM jsonb_array_elements(contents) work LEFT JOIN jsonb_array_elements_text(work -> 'seasons') season ON true
$$;
--> statement-breakpoint
ALTER TABLE listings
  ADD COLUMN title_words tsvector GENERATED ALWAYS AS (array_to_tsvector(
    search_words(title || ' ' || jsonb_path_query_array(contents, '$[*].title')::text, ' ') ||
    search_words(title || ' ' || jsonb_path_query_array(contents, '$[*].title')::text, ''))) STORED,
  ADD COLUMN content_keys text[] GENERATED ALWAYS AS (content_keys(title, contents)) STORED;
--> statement-breakpoint
CREATE INDEX listings_by_title ON listings USING gin (title_words) WITH (fastupdate = off) WHERE status = 'active';
--> statement-breakpoint
CREATE INDEX listings_by_first_key ON listings ((content_keys[1]));
--> statement-breakpoint
CREATE INDEX listings_by_set_keys ON listings USING gin (content_keys) WITH (fastupdate = off)
WHERE cardinality(content_keys) > 1;
--> statement-breakpoint
-- A block or a deleted account ends the follow, after which `feed_changed` no longer reaches the follower.
CREATE FUNCTION announce_ended_follow() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('chat', json_build_object(
    'to', ARRAY[OLD.follower_id],
    'frame', json_build_object('type', 'feed:changed', 'actorId', OLD.followee_id))::text);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER announce_ended_follow AFTER DELETE ON follows
FOR EACH ROW EXECUTE FUNCTION announce_ended_follow();

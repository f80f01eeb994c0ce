ALTER TABLE movies RENAME COLUMN release_year TO year;
--> statement-breakpoint
ALTER TABLE movies
  ADD COLUMN kind text DEFAULT 'film' NOT NULL,
  DROP CONSTRAINT movies_pkey,
  ADD CONSTRAINT movies_kind_tmdb_id_pk PRIMARY KEY (kind, tmdb_id);
--> statement-breakpoint
CREATE TABLE work_facts (
  kind text NOT NULL,
  tmdb_id integer NOT NULL,
  other_titles jsonb NOT NULL,
  directors jsonb NOT NULL,
  "cast" jsonb NOT NULL,
  runtime integer,
  franchise_id text,
  seasons jsonb NOT NULL,
  fetched_at timestamp (3) with time zone NOT NULL,
  CONSTRAINT work_facts_kind_tmdb_id_pk PRIMARY KEY (kind, tmdb_id),
  CONSTRAINT work_facts_movie FOREIGN KEY (kind, tmdb_id) REFERENCES movies (kind, tmdb_id) ON DELETE CASCADE
);
--> statement-breakpoint
-- These are only part of a film's facts. Backdated, they count as stale and are fetched again.
INSERT INTO work_facts (kind, tmdb_id, other_titles, directors, "cast", runtime, seasons, fetched_at)
SELECT kind, tmdb_id, '[]', to_jsonb(ARRAY(
    SELECT jsonb_build_object('id', 'name-' || replace(lower(name), ' ', '-'), 'name', name)
    FROM string_to_table(director, ', ') name
  )), '[]', runtime, '[]', detailed_at - interval '61 days'
FROM movies WHERE detailed_at IS NOT NULL;
--> statement-breakpoint
ALTER TABLE movies DROP COLUMN director, DROP COLUMN runtime, DROP COLUMN detailed_at;
--> statement-breakpoint
CREATE INDEX work_facts_by_age ON work_facts (fetched_at);
--> statement-breakpoint
CREATE TABLE franchises (
  id text PRIMARY KEY NOT NULL,
  name text NOT NULL,
  parts jsonb NOT NULL,
  fetched_at timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE missing_ids (
  key text PRIMARY KEY NOT NULL,
  fetched_at timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE work_refs (
  row_id uuid NOT NULL,
  table_name text NOT NULL,
  kind text NOT NULL,
  tmdb_id integer NOT NULL,
  due_at timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
  saved_at timestamp (3) with time zone DEFAULT now() NOT NULL,
  CONSTRAINT work_refs_row_id_table_name_kind_tmdb_id_pk PRIMARY KEY (row_id, table_name, kind, tmdb_id)
);
--> statement-breakpoint
CREATE FUNCTION work_ids(contents jsonb) RETURNS TABLE (kind text, tmdb_id integer)
LANGUAGE sql IMMUTABLE AS $$
  SELECT work ->> 'kind', (work ->> 'tmdbId')::integer
  FROM jsonb_array_elements(contents) work WHERE work ->> 'tmdbId' IS NOT NULL
$$;
--> statement-breakpoint
CREATE FUNCTION add_work_refs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO work_refs (row_id, table_name, kind, tmdb_id)
  SELECT added.id, TG_TABLE_NAME, work.kind, work.tmdb_id FROM added, work_ids(added.contents) work
  ON CONFLICT DO NOTHING;
  IF FOUND THEN PERFORM pg_notify('works_due', ''); END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
-- A work whose entry is unchanged keeps its due time.
CREATE FUNCTION change_work_refs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM work_refs
  WHERE row_id = NEW.id AND table_name = TG_TABLE_NAME AND (kind, tmdb_id) IN (
    SELECT * FROM work_ids((
      SELECT jsonb_agg(work) FROM (
        SELECT jsonb_array_elements(OLD.contents) EXCEPT SELECT jsonb_array_elements(NEW.contents)
      ) changed (work))));
  INSERT INTO work_refs (row_id, table_name, kind, tmdb_id)
  SELECT NEW.id, TG_TABLE_NAME, kind, tmdb_id FROM work_ids(NEW.contents)
  ON CONFLICT DO NOTHING;
  IF FOUND THEN PERFORM pg_notify('works_due', ''); END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE FUNCTION remove_work_refs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM work_refs WHERE row_id = ANY (ARRAY(SELECT id FROM gone)) AND table_name = TG_TABLE_NAME;
  RETURN NULL;
END
$$;
--> statement-breakpoint
DO $$
DECLARE
  packages text;
BEGIN
  FOREACH packages IN ARRAY ARRAY['items', 'wishes', 'listings', 'conversations', 'submissions', 'releases'] LOOP
    EXECUTE format('
      INSERT INTO work_refs (row_id, table_name, kind, tmdb_id)
      SELECT id, %1$L, work.kind, work.tmdb_id FROM %1$I, work_ids(contents) work ON CONFLICT DO NOTHING;

      CREATE TRIGGER add_work_refs AFTER INSERT ON %1$I REFERENCING NEW TABLE AS added
      FOR EACH STATEMENT EXECUTE FUNCTION add_work_refs();

      CREATE TRIGGER change_work_refs AFTER UPDATE OF contents ON %1$I
      FOR EACH ROW WHEN (OLD.contents <> NEW.contents) EXECUTE FUNCTION change_work_refs();

      CREATE TRIGGER remove_work_refs AFTER DELETE ON %1$I REFERENCING OLD TABLE AS gone
      FOR EACH STATEMENT EXECUTE FUNCTION remove_work_refs()', packages);
  END LOOP;
END
$$;
--> statement-breakpoint
CREATE INDEX work_refs_by_work ON work_refs (tmdb_id, kind);
--> statement-breakpoint
CREATE INDEX work_refs_by_due ON work_refs (due_at, saved_at DESC);

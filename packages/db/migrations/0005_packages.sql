ALTER TABLE items
  ADD COLUMN contents jsonb DEFAULT '[]'::jsonb NOT NULL,
  ADD COLUMN extra_formats format[] DEFAULT '{}' NOT NULL,
  ADD COLUMN store text,
  ADD COLUMN location text,
  ADD COLUMN region text,
  ADD COLUMN tags text[] DEFAULT '{}' NOT NULL,
  ADD COLUMN watched boolean DEFAULT false NOT NULL,
  ADD COLUMN lent_to text,
  ADD COLUMN import_id uuid;
--> statement-breakpoint
ALTER TABLE wishes
  ADD COLUMN contents jsonb DEFAULT '[]'::jsonb NOT NULL,
  ALTER COLUMN tmdb_id DROP NOT NULL;
--> statement-breakpoint
UPDATE items SET contents = jsonb_build_array(jsonb_build_object(
  'kind', 'film', 'tmdbId', tmdb_id, 'title', title, 'year', year, 'posterPath', poster_path, 'genreIds', genre_ids))
WHERE tmdb_id IS NOT NULL;
--> statement-breakpoint
UPDATE wishes SET contents = jsonb_build_array(jsonb_build_object(
  'kind', 'film', 'tmdbId', tmdb_id, 'title', title, 'year', year, 'posterPath', poster_path, 'genreIds', genre_ids));

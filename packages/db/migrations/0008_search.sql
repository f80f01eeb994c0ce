ALTER TABLE work_facts ADD COLUMN imdb_id text;
--> statement-breakpoint
ALTER TABLE warmed_pages
  ADD COLUMN kind text DEFAULT 'film' NOT NULL,
  DROP CONSTRAINT warmed_pages_pkey,
  ADD CONSTRAINT warmed_pages_kind_page_pk PRIMARY KEY (kind, page);

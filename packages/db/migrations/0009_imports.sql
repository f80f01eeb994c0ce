CREATE TABLE imports (
  id uuid PRIMARY KEY NOT NULL,
  owner_id uuid NOT NULL,
  name text NOT NULL,
  fingerprint text NOT NULL,
  locale text NOT NULL,
  reading json NOT NULL,
  revision uuid,
  stored_bytes integer NOT NULL,
  degraded boolean DEFAULT false NOT NULL,
  ended text,
  created_at timestamp (3) with time zone NOT NULL,
  worked_at timestamp (3) with time zone NOT NULL,
  CONSTRAINT imports_owner_id_profiles_id_fk FOREIGN KEY (owner_id) REFERENCES profiles (id) ON DELETE CASCADE
);
--> statement-breakpoint
CREATE INDEX imports_by_owner ON imports (owner_id, created_at);
--> statement-breakpoint
CREATE TABLE import_cells (
  import_id uuid NOT NULL,
  position integer NOT NULL,
  packed text NOT NULL,
  CONSTRAINT import_cells_import_id_position_pk PRIMARY KEY (import_id, position),
  CONSTRAINT import_cells_import_id_imports_id_fk FOREIGN KEY (import_id) REFERENCES imports (id) ON DELETE CASCADE
);
--> statement-breakpoint
CREATE TABLE import_batches (
  import_id uuid NOT NULL,
  revision uuid NOT NULL,
  position integer NOT NULL,
  rows text NOT NULL,
  works_hash text NOT NULL,
  matches text,
  CONSTRAINT import_batches_import_id_revision_position_pk PRIMARY KEY (import_id, revision, position),
  CONSTRAINT import_batches_import_id_imports_id_fk FOREIGN KEY (import_id) REFERENCES imports (id) ON DELETE CASCADE
);
--> statement-breakpoint
CREATE INDEX import_batches_unmatched ON import_batches (revision, position) WHERE matches IS NULL;

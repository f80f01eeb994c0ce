CREATE TABLE insight_dependencies (
  owner_id uuid PRIMARY KEY
    CONSTRAINT insight_dependencies_owner_id_profiles_id_fk REFERENCES profiles (id) ON DELETE CASCADE,
  missing_film_ids integer[] NOT NULL,
  lacks_facts boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE insight_dismissals (
  owner_id uuid NOT NULL
    CONSTRAINT insight_dismissals_owner_id_profiles_id_fk REFERENCES profiles (id) ON DELETE CASCADE,
  kind text NOT NULL,
  created_at timestamp (3) with time zone NOT NULL,
  CONSTRAINT insight_dismissals_owner_id_kind_pk PRIMARY KEY (owner_id, kind)
);
--> statement-breakpoint
ALTER TABLE insights ADD COLUMN listing_ids uuid[] NOT NULL DEFAULT '{}';

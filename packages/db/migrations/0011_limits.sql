ALTER TABLE profiles ADD COLUMN suspended boolean NOT NULL DEFAULT false;
--> statement-breakpoint
ALTER TABLE sign_in_attempts RENAME TO rate_counts;
--> statement-breakpoint
ALTER INDEX sign_in_attempts_pkey RENAME TO rate_counts_pkey;

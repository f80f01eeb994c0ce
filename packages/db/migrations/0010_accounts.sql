CREATE TABLE deletions (digest text PRIMARY KEY NOT NULL);
--> statement-breakpoint
ALTER TABLE profiles ADD COLUMN deleting boolean DEFAULT false NOT NULL;
--> statement-breakpoint
-- None is left when the whole account is being deleted.
CREATE OR REPLACE FUNCTION leave_tombstones() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO tombstones (owner_id, id)
  SELECT gone.owner_id, gone.id FROM gone JOIN profiles ON profiles.id = gone.owner_id AND NOT deleting
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;
--> statement-breakpoint
-- A reset link's value is the account's id. A magic link's is JSON that holds the email.
CREATE FUNCTION delete_links(account uuid) RETURNS void LANGUAGE sql AS $$
  DELETE FROM link_tokens USING users
  WHERE users.id = account AND (value = account::text OR strpos(value, to_json(email)::text) > 0)
$$;
--> statement-breakpoint
CREATE FUNCTION end_earlier_links() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM delete_links(NEW.user_id);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER end_earlier_links AFTER INSERT OR UPDATE OF password ON credentials
FOR EACH ROW EXECUTE FUNCTION end_earlier_links();

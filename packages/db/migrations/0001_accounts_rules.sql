INSERT INTO installation (secret) VALUES (gen_random_uuid()::text || gen_random_uuid()::text);
--> statement-breakpoint
-- The one place that decides the plan. It takes the time, so Pro lapses with no job.
CREATE FUNCTION plan_in_force(bought plan, pro_until timestamptz, at timestamptz) RETURNS plan
LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN bought = 'pro' AND (pro_until IS NULL OR pro_until > at) THEN 'pro' ELSE 'free' END::plan
$$;
--> statement-breakpoint
CREATE FUNCTION open_profile() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO profiles (id, created_at) VALUES (NEW.id, NEW.created_at);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER open_profile AFTER INSERT ON users FOR EACH ROW EXECUTE FUNCTION open_profile();
--> statement-breakpoint
-- Every server process remembers sessions and holds sockets for them, however a session ends.
CREATE FUNCTION announce_ended_session() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('session_ended', OLD.id::text);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER announce_ended_session AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION announce_ended_session();

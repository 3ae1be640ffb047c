-- Raised by the database, so that no caller, cascade or other process can leave them out.
CREATE FUNCTION raise_row_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('dive_events', json_build_array(TG_ARGV[0], OLD.id)::text);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER session_ended AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION raise_row_event('session.ended');
--> statement-breakpoint
CREATE TRIGGER user_suspended AFTER UPDATE OF suspended_at ON users
  FOR EACH ROW WHEN (NEW.suspended_at IS NOT NULL) EXECUTE FUNCTION raise_row_event('user.suspended');
--> statement-breakpoint
CREATE FUNCTION raise_statement_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('dive_events', json_build_array(TG_ARGV[0])::text);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER notification_stored AFTER INSERT ON notifications
  FOR EACH STATEMENT EXECUTE FUNCTION raise_statement_event('notification.stored');

ALTER TABLE "sessions" ADD COLUMN "passkey_id" uuid;
--> statement-breakpoint
-- A passkey signed in the session that began as it was last used, or was made in the newest earlier one on such a device.
UPDATE "sessions" SET "passkey_id" = passkeys.id FROM "passkeys"
WHERE sessions.id = (
  SELECT id FROM "sessions" own
  WHERE own.user_id = passkeys.user_id
    AND (own.created_at = passkeys.last_used_at OR (own.created_at <= passkeys.created_at AND own.device_name = passkeys.device_name))
  ORDER BY own.created_at DESC LIMIT 1
);

CREATE TABLE "oauth_identities" (
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "oauth_identities_issuer_subject_pk" PRIMARY KEY("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "password_hashes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "proofs" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"email" text,
	"issuer" text,
	"subject" text,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"reset_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"username" text NOT NULL,
	"display_name" text NOT NULL,
	"search_text" text NOT NULL,
	"email" text,
	"email_verified_at" timestamp (3) with time zone,
	"bio" text DEFAULT '' NOT NULL,
	"avatar_url" text,
	"theme" text DEFAULT 'system' NOT NULL,
	"home_name" text,
	"home_lat" double precision,
	"home_lon" double precision,
	"logged_dives" integer,
	"last_dive_on" date,
	"languages" text[] DEFAULT '{}' NOT NULL,
	"interests" text[] DEFAULT '{}' NOT NULL,
	"home_public" boolean DEFAULT false NOT NULL,
	"logged_dives_public" boolean DEFAULT false NOT NULL,
	"last_dive_public" boolean DEFAULT false NOT NULL,
	"languages_public" boolean DEFAULT false NOT NULL,
	"interests_public" boolean DEFAULT false NOT NULL,
	"findable_near_home" boolean DEFAULT false NOT NULL,
	"show_going" boolean DEFAULT false NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "users_username_unique" UNIQUE("username"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"title" text NOT NULL,
	"search_text" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"start_on" date NOT NULL,
	"end_on" date NOT NULL,
	"site_id" uuid,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"place_name" text NOT NULL,
	"country" text,
	"meeting_note" text DEFAULT '' NOT NULL,
	"planned_depth_m" double precision,
	"price_text" text DEFAULT '' NOT NULL,
	"capacity" integer NOT NULL,
	"confirmed_count" integer DEFAULT 0 NOT NULL,
	"pending_count" integer DEFAULT 0 NOT NULL,
	"waitlist_count" integer DEFAULT 0 NOT NULL,
	"min_cert_rank" integer,
	"min_dives" integer,
	"required_doc_kinds" text[] DEFAULT '{}' NOT NULL,
	"reg_mode" text DEFAULT 'auto' NOT NULL,
	"reg_deadline" timestamp (3) with time zone,
	"cancel_reason" text DEFAULT '' NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"hidden_by" text,
	"status_before_hiding" text,
	"publisher_user_id" uuid,
	"org_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "activities_end_after_start" CHECK ("activities"."end_at" > "activities"."start_at"),
	CONSTRAINT "activities_never_overbooked" CHECK ("activities"."confirmed_count" + "activities"."pending_count" <= "activities"."capacity"),
	CONSTRAINT "activities_hidden_as_draft" CHECK ("activities"."hidden_by" is null or "activities"."status" = 'draft')
);
--> statement-breakpoint
CREATE TABLE "known_words" (
	"word" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listing_changes" (
	"weight" smallint NOT NULL,
	"category" smallint NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"start_day" integer NOT NULL,
	"end_day" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"has_spots" boolean NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"start_day" integer NOT NULL,
	"end_day" integer NOT NULL,
	"words" text NOT NULL,
	"country" text,
	"category" smallint GENERATED ALWAYS AS (case type when 'dive' then 1 << has_spots::int when 'event' then 4 << has_spots::int when 'course' then 16 << has_spots::int else 64 end) STORED,
	"point" "cube" GENERATED ALWAYS AS (cube(array[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)])) STORED,
	"shelf_0" integer GENERATED ALWAYS AS ((case when type = 'site' then 3 when end_day - start_day <= 1 then 0 when end_day - start_day <= 9 then 1 when end_day - start_day <= 400 then 2 end)) STORED,
	"shelf_1" integer GENERATED ALWAYS AS ((((floor(lon / 32)::int + 8192) * 16384 + floor(lat / 32)::int + 8192) * 4 + case when type = 'site' then 3 when end_day - start_day <= 1 then 0 when end_day - start_day <= 9 then 1 when end_day - start_day <= 400 then 2 end)) STORED,
	"shelf_2" integer GENERATED ALWAYS AS ((((floor(lon / 8)::int + 8192) * 16384 + floor(lat / 8)::int + 8192) * 4 + case when type = 'site' then 3 when end_day - start_day <= 1 then 0 when end_day - start_day <= 9 then 1 when end_day - start_day <= 400 then 2 end)) STORED,
	"shelf_3" integer GENERATED ALWAYS AS ((((floor(lon / 2)::int + 8192) * 16384 + floor(lat / 2)::int + 8192) * 4 + case when type = 'site' then 3 when end_day - start_day <= 1 then 0 when end_day - start_day <= 9 then 1 when end_day - start_day <= 400 then 2 end)) STORED,
	"shelf_4" integer GENERATED ALWAYS AS ((((floor(lon / 0.5)::int + 8192) * 16384 + floor(lat / 0.5)::int + 8192) * 4 + case when type = 'site' then 3 when end_day - start_day <= 1 then 0 when end_day - start_day <= 9 then 1 when end_day - start_day <= 400 then 2 end)) STORED,
	"shelf_5" integer GENERATED ALWAYS AS ((((floor(lon / 0.125)::int + 8192) * 16384 + floor(lat / 0.125)::int + 8192) * 4 + case when type = 'site' then 3 when end_day - start_day <= 1 then 0 when end_day - start_day <= 9 then 1 when end_day - start_day <= 400 then 2 end)) STORED,
	"shelf_6" integer GENERATED ALWAYS AS ((((floor(lon / 0.03125)::int + 8192) * 16384 + floor(lat / 0.03125)::int + 8192) * 4 + case when type = 'site' then 3 when end_day - start_day <= 1 then 0 when end_day - start_day <= 9 then 1 when end_day - start_day <= 400 then 2 end)) STORED
);
--> statement-breakpoint
CREATE TABLE "tallies" (
	"size" double precision NOT NULL,
	"cell" integer NOT NULL,
	"first_day" integer NOT NULL,
	"category" smallint NOT NULL,
	"total" integer NOT NULL,
	"lat_sum" double precision NOT NULL,
	"lon_sum" double precision NOT NULL,
	"west" double precision,
	"south" double precision,
	"east" double precision,
	"north" double precision,
	"begun" integer[],
	"ended" integer[],
	CONSTRAINT "tallies_size_cell_first_day_category_pk" PRIMARY KEY("size","cell","first_day","category")
);
--> statement-breakpoint
CREATE TABLE "discussion_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"activity_id" uuid,
	"org_id" uuid,
	"user_id" uuid,
	"parent_id" uuid,
	"number" bigserial NOT NULL,
	"thread" bigint,
	"body" text NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "posts_one_target" CHECK (("discussion_posts"."activity_id" is null) <> ("discussion_posts"."org_id" is null)),
	CONSTRAINT "posts_deleted_are_erased" CHECK (not "discussion_posts"."deleted" or "discussion_posts"."body" = '')
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"mime" text NOT NULL,
	"bytes" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "blocks_once" UNIQUE("blocker_id","blocked_id"),
	CONSTRAINT "blocks_two_divers" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" text NOT NULL,
	"buddy" boolean DEFAULT false NOT NULL,
	"buddy_proposed_by" uuid,
	"declined_at" timestamp (3) with time zone,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "friendships_two_divers" CHECK ("friendships"."requester_id" <> "friendships"."addressee_id"),
	CONSTRAINT "friendships_partners_are_friends" CHECK ("friendships"."status" = 'accepted' or (not "friendships"."buddy" and "friendships"."buddy_proposed_by" is null))
);
--> statement-breakpoint
CREATE TABLE "materials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"activity_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"title" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"user_id" uuid NOT NULL,
	"peer_id" uuid NOT NULL,
	"last_seq" integer NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_user_id_peer_id_pk" PRIMARY KEY("user_id","peer_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"body" text NOT NULL,
	"activity_id" uuid,
	"client_id" text,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "messages_sent_once" UNIQUE("sender_id","client_id"),
	CONSTRAINT "messages_two_divers" CHECK ("messages"."sender_id" <> "messages"."recipient_id")
);
--> statement-breakpoint
CREATE TABLE "presences" (
	"user_id" uuid NOT NULL,
	"server_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "presences_user_id_server_id_pk" PRIMARY KEY("user_id","server_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"change_to_activity" boolean DEFAULT true NOT NULL,
	"registration_updates" boolean DEFAULT true NOT NULL,
	"messages" boolean DEFAULT true NOT NULL,
	"friend_requests" boolean DEFAULT true NOT NULL,
	"discussion_replies" boolean DEFAULT true NOT NULL,
	"service_reminders" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid,
	"activity_id" uuid,
	"org_id" uuid,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"claimed_until" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "org_invitations" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"invited_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "org_invitations_org_id_user_id_pk" PRIMARY KEY("org_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "org_members" (
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "org_members_org_id_user_id_pk" PRIMARY KEY("org_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"logo_url" text,
	"place_name" text,
	"lat" double precision,
	"lon" double precision,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "buddy_pairs" (
	"activity_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"buddy_id" uuid NOT NULL,
	CONSTRAINT "buddy_pairs_activity_id_user_id_pk" PRIMARY KEY("activity_id","user_id"),
	CONSTRAINT "buddy_pairs_two_divers" CHECK ("buddy_pairs"."user_id" <> "buddy_pairs"."buddy_id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"activity_id" uuid NOT NULL,
	"inviter_id" uuid NOT NULL,
	"invitee_id" uuid NOT NULL,
	"dismissed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "invitations_once" UNIQUE("activity_id","inviter_id","invitee_id")
);
--> statement-breakpoint
CREATE TABLE "pair_proposals" (
	"activity_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"buddy_id" uuid NOT NULL,
	CONSTRAINT "pair_proposals_activity_id_user_id_buddy_id_pk" PRIMARY KEY("activity_id","user_id","buddy_id")
);
--> statement-breakpoint
CREATE TABLE "stays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"place_name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"start_on" date,
	"end_on" date,
	"x" integer GENERATED ALWAYS AS (round(6371.0088 * cos(radians(lat)) * cos(radians(lon)))::int) STORED NOT NULL,
	"y" integer GENERATED ALWAYS AS (round(6371.0088 * cos(radians(lat)) * sin(radians(lon)))::int) STORED NOT NULL,
	"z" integer GENERATED ALWAYS AS (round(6371.0088 * sin(radians(lat)))::int) STORED NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "stays_both_days" CHECK (("stays"."start_on" is null) = ("stays"."end_on" is null)),
	CONSTRAINT "stays_end_after_start" CHECK ("stays"."end_on" >= "stays"."start_on")
);
--> statement-breakpoint
CREATE TABLE "certifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"agency" text NOT NULL,
	"level" text NOT NULL,
	"rank" integer,
	"number" text DEFAULT '' NOT NULL,
	"issued_on" date,
	"card_file_id" uuid,
	"public" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"file_id" uuid NOT NULL,
	"expires_on" date,
	"public" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "equipment" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"serial" text,
	"last_service_on" date,
	"service_interval_months" integer,
	"next_service_on" date,
	"reminded_for" date,
	"public" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "registration_documents" (
	"registration_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"file_id" uuid NOT NULL,
	"expires_on" date,
	"verified" boolean DEFAULT false NOT NULL,
	CONSTRAINT "registration_documents_registration_id_kind_pk" PRIMARY KEY("registration_id","kind")
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"activity_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"ticket" bigserial NOT NULL,
	"booked_plan" jsonb,
	"note" text DEFAULT '' NOT NULL,
	"show_going" boolean DEFAULT false NOT NULL,
	"needs_buddy" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "registrations_one_per_diver" UNIQUE("activity_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "site_conditions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"user_id" uuid,
	"observed_on" date NOT NULL,
	"visibility_m" double precision,
	"water_temp_c" double precision,
	"current" text,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "site_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"caption" text,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_text" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"max_depth_m" double precision,
	"credit" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "oauth_identities" ADD CONSTRAINT "oauth_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_hashes" ADD CONSTRAINT "password_hashes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proofs" ADD CONSTRAINT "proofs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_publisher_user_id_users_id_fk" FOREIGN KEY ("publisher_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discussion_posts" ADD CONSTRAINT "discussion_posts_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discussion_posts" ADD CONSTRAINT "discussion_posts_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discussion_posts" ADD CONSTRAINT "discussion_posts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_peer_id_users_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_invitations" ADD CONSTRAINT "org_invitations_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_invitations" ADD CONSTRAINT "org_invitations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_invitations" ADD CONSTRAINT "org_invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_members" ADD CONSTRAINT "org_members_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "org_members" ADD CONSTRAINT "org_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organizations" ADD CONSTRAINT "organizations_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buddy_pairs" ADD CONSTRAINT "buddy_pairs_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buddy_pairs" ADD CONSTRAINT "buddy_pairs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "buddy_pairs" ADD CONSTRAINT "buddy_pairs_buddy_id_users_id_fk" FOREIGN KEY ("buddy_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invitee_id_users_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pair_proposals" ADD CONSTRAINT "pair_proposals_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pair_proposals" ADD CONSTRAINT "pair_proposals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pair_proposals" ADD CONSTRAINT "pair_proposals_buddy_id_users_id_fk" FOREIGN KEY ("buddy_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stays" ADD CONSTRAINT "stays_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certifications" ADD CONSTRAINT "certifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certifications" ADD CONSTRAINT "certifications_card_file_id_files_id_fk" FOREIGN KEY ("card_file_id") REFERENCES "public"."files"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registration_documents" ADD CONSTRAINT "registration_documents_registration_id_registrations_id_fk" FOREIGN KEY ("registration_id") REFERENCES "public"."registrations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registration_documents" ADD CONSTRAINT "registration_documents_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_conditions" ADD CONSTRAINT "site_conditions_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_conditions" ADD CONSTRAINT "site_conditions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_photos" ADD CONSTRAINT "site_photos_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_photos" ADD CONSTRAINT "site_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_photos" ADD CONSTRAINT "site_photos_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "oauth_identities_user_id_index" ON "oauth_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_search" ON "users" USING gin ((' ' || "search_text") gin_trgm_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "users_names" ON "users" USING btree ("id","search_text");--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING btree ((left("search_text", 60) collate "C"),"id","search_text");--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("id") WHERE "users"."suspended_at" is not null;--> statement-breakpoint
CREATE INDEX "activities_hidden" ON "activities" USING btree ("id") WHERE "activities"."hidden_by" is not null;--> statement-breakpoint
CREATE INDEX "activities_publisher_user_id_start_at_index" ON "activities" USING btree ("publisher_user_id","start_at");--> statement-breakpoint
CREATE INDEX "activities_org_id_start_at_index" ON "activities" USING btree ("org_id","start_at");--> statement-breakpoint
CREATE INDEX "activities_site_id_start_at_index" ON "activities" USING btree ("site_id","start_at");--> statement-breakpoint
CREATE INDEX "activities_end_at_index" ON "activities" USING btree ("end_at") WHERE "activities"."status" = 'published';--> statement-breakpoint
CREATE INDEX "known_words_word_index" ON "known_words" USING btree ("word" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "listings_start_at_id_index" ON "listings" USING btree ("start_at","id") WHERE category < 64;--> statement-breakpoint
CREATE INDEX "listings_end_at_index" ON "listings" USING btree ("end_at");--> statement-breakpoint
CREATE INDEX "listings_country_start_at_id_index" ON "listings" USING btree ("country","start_at","id") WHERE "listings"."country" is not null;--> statement-breakpoint
CREATE INDEX "listings_point_index" ON "listings" USING gist ("point") WHERE category < 64;--> statement-breakpoint
CREATE INDEX "listings_activity_words" ON "listings" USING gin ("words" gin_trgm_ops) WITH (fastupdate=false) WHERE category < 64;--> statement-breakpoint
CREATE INDEX "listings_site_words" ON "listings" USING gin ("words" gin_trgm_ops) WITH (fastupdate=false) WHERE category = 64;--> statement-breakpoint
CREATE INDEX "tallies_emptied" ON "tallies" USING btree ("cell") WHERE total = 0;--> statement-breakpoint
CREATE INDEX "posts_of_activity" ON "discussion_posts" USING btree ("activity_id",(-coalesce("thread", "number")),"number");--> statement-breakpoint
CREATE INDEX "posts_of_organization" ON "discussion_posts" USING btree ("org_id",(-coalesce("thread", "number")),"number");--> statement-breakpoint
CREATE INDEX "discussion_posts_thread_index" ON "discussion_posts" USING btree ("thread");--> statement-breakpoint
CREATE INDEX "discussion_posts_user_id_index" ON "discussion_posts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "files_owner_id_index" ON "files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_one_per_pair" ON "friendships" USING btree (least("requester_id", "addressee_id"),greatest("requester_id", "addressee_id"));--> statement-breakpoint
CREATE INDEX "friendships_sent" ON "friendships" USING btree ("requester_id","status","addressee_id","buddy","buddy_proposed_by","withdrawn");--> statement-breakpoint
CREATE INDEX "friendships_received" ON "friendships" USING btree ("addressee_id","status","requester_id","buddy","buddy_proposed_by","withdrawn");--> statement-breakpoint
CREATE INDEX "materials_activity_id_index" ON "materials" USING btree ("activity_id");--> statement-breakpoint
CREATE INDEX "materials_file_id_index" ON "materials" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "conversations_user_id_last_at_peer_id_index" ON "conversations" USING btree ("user_id","last_at","peer_id");--> statement-breakpoint
CREATE INDEX "conversations_peer_id_index" ON "conversations" USING btree ("peer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_in_order" ON "messages" USING btree (least("sender_id", "recipient_id"),greatest("sender_id", "recipient_id"),"seq");--> statement-breakpoint
CREATE INDEX "messages_recipient_id_index" ON "messages" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "messages_unread" ON "messages" USING btree ("recipient_id","sender_id") WHERE "messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "messages_by_activity" ON "messages" USING btree ("activity_id") WHERE "messages"."activity_id" is not null;--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open" ON "reports" USING btree ("reporter_id","target_type","target_id") WHERE "reports"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_session_id_index" ON "device_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_actor_id_index" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "notifications_activity_id_index" ON "notifications" USING btree ("activity_id");--> statement-breakpoint
CREATE INDEX "notifications_org_id_index" ON "notifications" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_one_per_conversation" ON "notifications" USING btree ("user_id","actor_id") WHERE "notifications"."kind" = 'message';--> statement-breakpoint
CREATE INDEX "notifications_undelivered" ON "notifications" USING btree ("created_at") WHERE "notifications"."delivered_at" is null;--> statement-breakpoint
CREATE INDEX "org_invitations_user_id_index" ON "org_invitations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "org_invitations_invited_by_index" ON "org_invitations" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "org_members_user_id_index" ON "org_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "org_members_org_id_role_index" ON "org_members" USING btree ("org_id","role");--> statement-breakpoint
CREATE INDEX "org_members_org_id_created_at_user_id_index" ON "org_members" USING btree ("org_id","created_at","user_id");--> statement-breakpoint
CREATE INDEX "organizations_search" ON "organizations" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "organizations_logo_url_index" ON "organizations" USING btree ("logo_url");--> statement-breakpoint
CREATE INDEX "organizations_created_by_index" ON "organizations" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "buddy_pairs_user_id_buddy_id_index" ON "buddy_pairs" USING btree ("user_id","buddy_id");--> statement-breakpoint
CREATE INDEX "buddy_pairs_buddy_id_index" ON "buddy_pairs" USING btree ("buddy_id");--> statement-breakpoint
CREATE INDEX "invitations_inviter_id_index" ON "invitations" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "invitations_invitee_id_index" ON "invitations" USING btree ("invitee_id");--> statement-breakpoint
CREATE INDEX "pair_proposals_user_id_index" ON "pair_proposals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pair_proposals_buddy_id_index" ON "pair_proposals" USING btree ("buddy_id");--> statement-breakpoint
CREATE UNIQUE INDEX "stays_one_home" ON "stays" USING btree ("user_id") WHERE "stays"."end_on" is null;--> statement-breakpoint
CREATE INDEX "stays_user_id_index" ON "stays" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "stays_homes" ON "stays" USING btree ("z","x","y","user_id","id") WHERE "stays"."end_on" is null;--> statement-breakpoint
CREATE INDEX "stays_trips" ON "stays" USING btree ("z","x","y","end_on","start_on","user_id","id") WHERE "stays"."end_on" is not null;--> statement-breakpoint
CREATE INDEX "certifications_user_id_index" ON "certifications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "certifications_card_file_id_index" ON "certifications" USING btree ("card_file_id");--> statement-breakpoint
CREATE INDEX "certifications_public" ON "certifications" USING btree ("user_id","rank") WHERE "certifications"."public";--> statement-breakpoint
CREATE INDEX "documents_owner_id_index" ON "documents" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "documents_file_id_index" ON "documents" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "equipment_user_id_index" ON "equipment" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "equipment_not_reminded" ON "equipment" USING btree ("next_service_on") WHERE "equipment"."reminded_for" is distinct from "equipment"."next_service_on";--> statement-breakpoint
CREATE INDEX "registration_documents_file_id_index" ON "registration_documents" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "registrations_user_id_index" ON "registrations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "registrations_activity_id_ticket_index" ON "registrations" USING btree ("activity_id","ticket");--> statement-breakpoint
CREATE INDEX "registrations_activity_id_status_ticket_index" ON "registrations" USING btree ("activity_id","status","ticket");--> statement-breakpoint
CREATE INDEX "registrations_shown" ON "registrations" USING btree ("activity_id","user_id") WHERE "registrations"."status" = 'confirmed' and "registrations"."show_going";--> statement-breakpoint
CREATE INDEX "site_conditions_site_id_observed_on_created_at_index" ON "site_conditions" USING btree ("site_id","observed_on","created_at");--> statement-breakpoint
CREATE INDEX "site_conditions_user_id_index" ON "site_conditions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "site_photos_site_id_created_at_index" ON "site_photos" USING btree ("site_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "site_photos_file_id_site_id_index" ON "site_photos" USING btree ("file_id","site_id");--> statement-breakpoint
CREATE INDEX "site_photos_user_id_index" ON "site_photos" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sites_once" ON "sites" USING btree ("search_text","lat","lon");--> statement-breakpoint
CREATE INDEX "sites_lat_lon_index" ON "sites" USING btree ("lat","lon");--> statement-breakpoint
CREATE INDEX "sites_search_text_index" ON "sites" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "sites_created_by_index" ON "sites" USING btree ("created_by");
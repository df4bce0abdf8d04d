CREATE TYPE "public"."identity_provider" AS ENUM('apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."check_source" AS ENUM('auto', 'reviewer');--> statement-breakpoint
CREATE TYPE "public"."check_verdict" AS ENUM('match', 'no_match', 'unclear');--> statement-breakpoint
CREATE TYPE "public"."coach_message_role" AS ENUM('user', 'coach');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('harmful', 'wrong', 'offensive', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_state" AS ENUM('open', 'closed');--> statement-breakpoint
CREATE TYPE "public"."meal_slot" AS ENUM('breakfast', 'lunch', 'dinner');--> statement-breakpoint
CREATE TYPE "public"."meal_status" AS ENUM('planned', 'uploading', 'checking', 'done', 'failed', 'under_review');--> statement-breakpoint
CREATE TYPE "public"."review_state" AS ENUM('open', 'approved', 'rejected');--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" "identity_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clip_embeddings" (
	"clip_id" uuid PRIMARY KEY NOT NULL,
	"model_id" text NOT NULL,
	"vector" real[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "meal_checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clip_id" uuid NOT NULL,
	"source" "check_source" NOT NULL,
	"verdict" "check_verdict" NOT NULL,
	"confidence" double precision NOT NULL,
	"reason" text NOT NULL,
	"reason_code" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "meal_checks_source_unique" UNIQUE("clip_id","source"),
	CONSTRAINT "meal_checks_confidence_in_range" CHECK ("meal_checks"."confidence" between 0 and 1)
);
--> statement-breakpoint
CREATE TABLE "meal_clips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"planned_meal_id" uuid,
	"dish_id" text NOT NULL,
	"content_hash" text NOT NULL,
	"duration_ms" integer NOT NULL,
	"captured_at" timestamp with time zone NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	"is_shared_with_reviewers" boolean DEFAULT false NOT NULL,
	CONSTRAINT "meal_clips_duration_in_range" CHECK ("meal_clips"."duration_ms" between 2500 and 3500)
);
--> statement-breakpoint
CREATE TABLE "pending_checks" (
	"clip_id" uuid PRIMARY KEY NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"lease_expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "coach_messages_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"role" "coach_message_role" NOT NULL,
	"text" text NOT NULL,
	"reply_to_id" uuid,
	"local_date" date NOT NULL,
	"reported" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "coach_messages_reply_unique" UNIQUE("reply_to_id"),
	CONSTRAINT "coach_messages_reply_has_target" CHECK (("coach_messages"."role" = 'coach') = ("coach_messages"."reply_to_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "message_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"message_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"note" text,
	"state" "report_state" DEFAULT 'open' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "message_reports_message_unique" UNIQUE("message_id")
);
--> statement-breakpoint
CREATE TABLE "dishes" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"meal_types" "meal_slot"[] NOT NULL,
	"tags" text[] NOT NULL,
	"kcal" double precision NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"photo_version" text NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "dishes_nutrients_nonnegative" CHECK (least("dishes"."kcal", "dishes"."protein_g", "dishes"."carbs_g", "dishes"."fat_g") >= 0)
);
--> statement-breakpoint
CREATE TABLE "planned_meals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"slot" "meal_slot" NOT NULL,
	"dish_id" text NOT NULL,
	"status" "meal_status" DEFAULT 'planned' NOT NULL,
	"latest_clip" jsonb,
	"nutrients" jsonb,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "planned_meals_slot_unique" UNIQUE("user_id","date","slot"),
	CONSTRAINT "planned_meals_done_has_nutrients" CHECK (("planned_meals"."status" = 'done') = ("planned_meals"."nutrients" is not null))
);
--> statement-breakpoint
CREATE TABLE "streak_summaries" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"longest" integer NOT NULL,
	"recent_ranges" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp with time zone NOT NULL,
	"is_refunded" boolean NOT NULL,
	"issued_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "review_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"planned_meal_id" uuid NOT NULL,
	"clip_id" uuid NOT NULL,
	"state" "review_state" DEFAULT 'open' NOT NULL,
	"reason" text,
	"created_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone,
	CONSTRAINT "review_requests_clip_unique" UNIQUE("clip_id"),
	CONSTRAINT "review_requests_open_is_unresolved" CHECK (("review_requests"."state" = 'open') = ("review_requests"."resolved_at" is null)),
	CONSTRAINT "review_requests_rejection_has_reason" CHECK ("review_requests"."state" <> 'rejected' or "review_requests"."reason" is not null)
);
--> statement-breakpoint
CREATE TABLE "reviewer_notifications" (
	"reviewer_email" text PRIMARY KEY NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text NOT NULL,
	"email" text,
	"display_name" text,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"time_zone_history" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"meal_times" jsonb DEFAULT '{"breakfast":"08:00","lunch":"13:00","dinner":"19:00"}'::jsonb NOT NULL,
	"reminders_on" jsonb DEFAULT '{"breakfast":true,"lunch":true,"dinner":true}'::jsonb NOT NULL,
	"onboarded" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"premium_until" timestamp with time zone,
	"deletion_requested_at" timestamp with time zone,
	CONSTRAINT "users_email_lowercase" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clip_embeddings" ADD CONSTRAINT "clip_embeddings_clip_id_meal_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."meal_clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_checks" ADD CONSTRAINT "meal_checks_clip_id_meal_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."meal_clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_clips" ADD CONSTRAINT "meal_clips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_clips" ADD CONSTRAINT "meal_clips_planned_meal_id_planned_meals_id_fk" FOREIGN KEY ("planned_meal_id") REFERENCES "public"."planned_meals"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_clips" ADD CONSTRAINT "meal_clips_dish_id_dishes_id_fk" FOREIGN KEY ("dish_id") REFERENCES "public"."dishes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_checks" ADD CONSTRAINT "pending_checks_clip_id_meal_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."meal_clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_messages" ADD CONSTRAINT "coach_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_messages" ADD CONSTRAINT "coach_messages_reply_to_id_coach_messages_id_fk" FOREIGN KEY ("reply_to_id") REFERENCES "public"."coach_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reports" ADD CONSTRAINT "message_reports_message_id_coach_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."coach_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_meals" ADD CONSTRAINT "planned_meals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "planned_meals" ADD CONSTRAINT "planned_meals_dish_id_dishes_id_fk" FOREIGN KEY ("dish_id") REFERENCES "public"."dishes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streak_summaries" ADD CONSTRAINT "streak_summaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_requests" ADD CONSTRAINT "review_requests_planned_meal_id_planned_meals_id_fk" FOREIGN KEY ("planned_meal_id") REFERENCES "public"."planned_meals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_requests" ADD CONSTRAINT "review_requests_clip_id_meal_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."meal_clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "meal_clips_meal_index" ON "meal_clips" USING btree ("planned_meal_id");--> statement-breakpoint
CREATE INDEX "meal_clips_content_index" ON "meal_clips" USING btree ("user_id","content_hash");--> statement-breakpoint
CREATE INDEX "coach_messages_history_index" ON "coach_messages" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "review_requests_meal_index" ON "review_requests" USING btree ("planned_meal_id");--> statement-breakpoint
CREATE UNIQUE INDEX "review_requests_open_unique" ON "review_requests" USING btree ("planned_meal_id") WHERE "review_requests"."state" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "users_active_email_unique" ON "users" USING btree ("email") WHERE "users"."deletion_requested_at" is null;--> statement-breakpoint
CREATE VIEW "public"."day_records" AS (
  select user_id, date,
    count(*) filter (where status = 'done')::integer as logged_count,
    count(*) filter (where status = 'under_review')::integer as under_review_count
  from planned_meals
  group by user_id, date
);
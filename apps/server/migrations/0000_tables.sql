CREATE SEQUENCE "public"."member_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10000001 CACHE 1;--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"email_confirmed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "mailed_secrets" (
	"secret_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"member_no" text DEFAULT nextval('member_numbers')::text NOT NULL,
	"full_name" text NOT NULL,
	"reading" text NOT NULL,
	"phone" text NOT NULL,
	"birth_date" date NOT NULL,
	"consent_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	CONSTRAINT "members_member_no_unique" UNIQUE("member_no"),
	CONSTRAINT "members_status" CHECK ("members"."status" in ('active', 'suspended'))
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"phone_name" text,
	"push_token" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"published_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "title_has_1_to_100_characters" CHECK ("announcements"."title" ~ '[^\s\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]' and char_length("announcements"."title") <= 100),
	CONSTRAINT "body_has_1_to_5000_characters" CHECK ("announcements"."body" ~ '[^\s\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]' and char_length("announcements"."body") <= 5000),
	CONSTRAINT "published_at_is_a_real_date" CHECK ("announcements"."published_at" between '1000-01-01' and '2999-12-31')
);
--> statement-breakpoint
CREATE TABLE "coupons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_name" text NOT NULL,
	"offer" text NOT NULL,
	"code" text NOT NULL,
	"valid_from" date NOT NULL,
	"valid_to" date NOT NULL,
	CONSTRAINT "shop_name_has_1_to_100_characters" CHECK ("coupons"."shop_name" ~ '[^\s\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]' and char_length("coupons"."shop_name") <= 100),
	CONSTRAINT "offer_has_1_to_500_characters" CHECK ("coupons"."offer" ~ '[^\s\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]' and char_length("coupons"."offer") <= 500),
	CONSTRAINT "code_has_1_to_50_characters" CHECK ("coupons"."code" ~ '[^\s\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]' and char_length("coupons"."code") <= 50),
	CONSTRAINT "valid_from_is_a_real_date" CHECK ("coupons"."valid_from" between '1000-01-01' and '2999-12-31'),
	CONSTRAINT "valid_to_is_a_real_date" CHECK ("coupons"."valid_to" between '1000-01-01' and '2999-12-31'),
	CONSTRAINT "valid_to_is_not_before_valid_from" CHECK ("coupons"."valid_from" <= "coupons"."valid_to")
);
--> statement-breakpoint
CREATE TABLE "qr_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"issued_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" date NOT NULL,
	"redeemed_at" timestamp (3) with time zone,
	"redeemed_by" uuid,
	CONSTRAINT "code_has_32_hex_digits" CHECK ("qr_codes"."code" ~ '^[0-9a-f]{32}$'),
	CONSTRAINT "expires_at_is_a_real_date" CHECK ("qr_codes"."expires_at" between '1000-01-01' and '2999-12-31')
);
--> statement-breakpoint
CREATE TABLE "qr_people" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"reading" text,
	"posthumous_name" text,
	"birth_date" date,
	"death_date" date NOT NULL,
	"deceased_id" uuid,
	CONSTRAINT "name_has_1_to_100_characters" CHECK ("qr_people"."name" ~ '[^\s\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]' and char_length("qr_people"."name") <= 100),
	CONSTRAINT "reading_has_1_to_100_characters" CHECK ("qr_people"."reading" ~ '[^\s\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]' and char_length("qr_people"."reading") <= 100),
	CONSTRAINT "posthumous_name_has_1_to_100_characters" CHECK ("qr_people"."posthumous_name" ~ '[^\s\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]' and char_length("qr_people"."posthumous_name") <= 100),
	CONSTRAINT "birth_date_is_a_real_date" CHECK ("qr_people"."birth_date" between '1000-01-01' and '2999-12-31'),
	CONSTRAINT "death_date_is_a_real_date" CHECK ("qr_people"."death_date" between '1000-01-01' and '2999-12-31'),
	CONSTRAINT "birth_date_is_before_death_date" CHECK ("qr_people"."birth_date" < "qr_people"."death_date")
);
--> statement-breakpoint
CREATE TABLE "qr_services" (
	"code" text NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"venue" text,
	CONSTRAINT "qr_services_code_position_pk" PRIMARY KEY("code","position"),
	CONSTRAINT "at_most_100_services" CHECK ("qr_services"."position" <= 100),
	CONSTRAINT "title_has_1_to_100_characters" CHECK ("qr_services"."title" ~ '[^\s\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]' and char_length("qr_services"."title") <= 100),
	CONSTRAINT "date_is_a_real_date" CHECK ("qr_services"."date" between '1000-01-01' and '2999-12-31'),
	CONSTRAINT "venue_has_1_to_200_characters" CHECK ("qr_services"."venue" ~ '[^\s\u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]' and char_length("qr_services"."venue") <= 200)
);
--> statement-breakpoint
CREATE TABLE "fault_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"install_id" uuid NOT NULL,
	"happened_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"code" text NOT NULL,
	"error_class" text,
	"refusal" text,
	"frames" text[] NOT NULL,
	"screen" text,
	"app_version" text,
	"os" text NOT NULL,
	"os_version" text,
	"trail" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reporting_installs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid,
	"last_report_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mail_allowances" (
	"account_id" uuid NOT NULL,
	"day" date NOT NULL,
	"used" integer NOT NULL,
	CONSTRAINT "mail_allowances_account_id_day_pk" PRIMARY KEY("account_id","day")
);
--> statement-breakpoint
CREATE TABLE "mail_deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"deceased_id" uuid NOT NULL,
	"address" text NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"kind" text DEFAULT 'invitation' NOT NULL,
	"state" text NOT NULL,
	"cause" text,
	"at" timestamp (3) with time zone NOT NULL,
	"moment" timestamp (3) with time zone,
	"deadline" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"tried_at" timestamp (3) with time zone,
	"in_doubt" boolean DEFAULT false NOT NULL,
	"counted_on" date,
	"run_id" uuid,
	"claim" integer DEFAULT 0 NOT NULL,
	"unreported" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "mail_deliveries_once" UNIQUE("account_id","service_id","revision","address")
);
--> statement-breakpoint
CREATE TABLE "mail_notices" (
	"account_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"digest" text NOT NULL,
	"content" jsonb,
	CONSTRAINT "mail_notices_account_id_request_id_pk" PRIMARY KEY("account_id","request_id"),
	CONSTRAINT "mail_notices_in_order" UNIQUE("account_id","service_id","revision")
);
--> statement-breakpoint
CREATE TABLE "mail_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"paused_since" timestamp (3) with time zone,
	"sent" integer DEFAULT 0 NOT NULL,
	"relay_fault" text
);
--> statement-breakpoint
CREATE TABLE "mail_stops" (
	"account_id" uuid NOT NULL,
	"address" text NOT NULL,
	CONSTRAINT "mail_stops_account_id_address_pk" PRIMARY KEY("account_id","address")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"unused_since" timestamp (3) with time zone,
	CONSTRAINT "photos_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"account_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"seq" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"data" jsonb NOT NULL,
	"deceased_id" text GENERATED ALWAYS AS (data ->> 'deceasedId') STORED,
	"future_stamp" text,
	CONSTRAINT "records_account_id_kind_id_pk" PRIMARY KEY("account_id","kind","id")
);
--> statement-breakpoint
CREATE TABLE "sync_marks" (
	"account_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"mark" text NOT NULL,
	CONSTRAINT "sync_marks_account_id_seq_pk" PRIMARY KEY("account_id","seq")
);
--> statement-breakpoint
ALTER TABLE "mailed_secrets" ADD CONSTRAINT "mailed_secrets_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qr_codes" ADD CONSTRAINT "qr_codes_redeemed_by_accounts_id_fk" FOREIGN KEY ("redeemed_by") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qr_people" ADD CONSTRAINT "qr_people_code_qr_codes_code_fk" FOREIGN KEY ("code") REFERENCES "public"."qr_codes"("code") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qr_services" ADD CONSTRAINT "qr_services_code_qr_people_code_fk" FOREIGN KEY ("code") REFERENCES "public"."qr_people"("code") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fault_reports" ADD CONSTRAINT "fault_reports_install_id_reporting_installs_id_fk" FOREIGN KEY ("install_id") REFERENCES "public"."reporting_installs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reporting_installs" ADD CONSTRAINT "reporting_installs_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_allowances" ADD CONSTRAINT "mail_allowances_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_deliveries" ADD CONSTRAINT "mail_deliveries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_notices" ADD CONSTRAINT "mail_notices_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_stops" ADD CONSTRAINT "mail_stops_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_marks" ADD CONSTRAINT "sync_marks_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "mailed_secrets_account" ON "mailed_secrets" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_account" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "qr_codes_redeemer" ON "qr_codes" USING btree ("redeemed_by");--> statement-breakpoint
CREATE INDEX "fault_reports_install" ON "fault_reports" USING btree ("install_id");--> statement-breakpoint
CREATE INDEX "fault_reports_age" ON "fault_reports" USING btree ("received_at");--> statement-breakpoint
CREATE INDEX "reporting_installs_account" ON "reporting_installs" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "mail_deliveries_due" ON "mail_deliveries" USING btree ("at","account_id","service_id") WHERE "mail_deliveries"."state" = 'waiting' and "mail_deliveries"."run_id" is null;--> statement-breakpoint
CREATE INDEX "mail_deliveries_claimed" ON "mail_deliveries" USING btree ("run_id") WHERE "mail_deliveries"."run_id" is not null;--> statement-breakpoint
CREATE INDEX "mail_deliveries_over_limit" ON "mail_deliveries" USING btree ("account_id") WHERE "mail_deliveries"."state" = 'waiting' and "mail_deliveries"."cause" = 'daily_limit';--> statement-breakpoint
CREATE INDEX "mail_deliveries_unreported" ON "mail_deliveries" USING btree ("account_id","service_id") WHERE "mail_deliveries"."unreported";--> statement-breakpoint
CREATE INDEX "mail_notices_with_content" ON "mail_notices" USING btree ("account_id") WHERE "mail_notices"."content" is not null;--> statement-breakpoint
CREATE INDEX "records_in_order" ON "records" USING btree ("account_id","seq");--> statement-breakpoint
CREATE INDEX "records_of_person" ON "records" USING btree ("account_id","deceased_id") WHERE "records"."deceased_id" is not null;
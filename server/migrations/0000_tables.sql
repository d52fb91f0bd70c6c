CREATE TABLE "mailed_secrets" (
	"user_id" text COLLATE "C" NOT NULL,
	"purpose" text NOT NULL,
	"hash" text COLLATE "C" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mailed_secrets_user_id_purpose_pk" PRIMARY KEY("user_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"reset_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"posting_id" text COLLATE "C" NOT NULL,
	"company_id" text COLLATE "C" NOT NULL,
	"candidate_id" text COLLATE "C",
	"recruiter_id" text COLLATE "C",
	"posting_title" text NOT NULL,
	"candidate_name" text,
	"cover_letter" text NOT NULL,
	"document_ids" jsonb NOT NULL,
	"status" text NOT NULL,
	"offer" jsonb,
	"last_profile" jsonb,
	"step" text NOT NULL,
	"turn" text NOT NULL,
	"turn_since" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"seen" boolean DEFAULT false NOT NULL,
	"reminded" boolean DEFAULT false NOT NULL,
	"first_answer_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"interview_id" text COLLATE "C" NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bookings_interview_id_user_id_pk" PRIMARY KEY("interview_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "application_events" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"position" bigserial NOT NULL,
	"application_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"by_user_id" text COLLATE "C",
	"status" text,
	"note" text,
	"task_title" text,
	"new_contact_id" text COLLATE "C",
	"slots" jsonb
);
--> statement-breakpoint
CREATE TABLE "interviews" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"position" bigserial NOT NULL,
	"application_id" text COLLATE "C" NOT NULL,
	"slots" jsonb NOT NULL,
	"chosen_start" timestamp (3) with time zone,
	"mode" text NOT NULL,
	"location" text,
	"state" text NOT NULL,
	"remind_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "private_notes" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"application_id" text COLLATE "C" NOT NULL,
	"author_id" text COLLATE "C",
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"position" bigserial NOT NULL,
	"application_id" text COLLATE "C" NOT NULL,
	"candidate_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"title" text,
	"due_at" timestamp (3) with time zone,
	"needs_document" boolean DEFAULT false NOT NULL,
	"document_id" text COLLATE "C",
	"done" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"candidate_id" text COLLATE "C" NOT NULL,
	"recruiter_id" text COLLATE "C",
	"company_id" text COLLATE "C" NOT NULL,
	"application_id" text COLLATE "C",
	"inquiry_id" text COLLATE "C",
	"posting_title" text,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"ended" boolean DEFAULT false NOT NULL,
	CONSTRAINT "conversations_applicationId_unique" UNIQUE("application_id"),
	CONSTRAINT "conversations_inquiryId_unique" UNIQUE("inquiry_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"position" bigserial NOT NULL,
	"conversation_id" text COLLATE "C" NOT NULL,
	"sender_id" text COLLATE "C" NOT NULL,
	"client_id" text COLLATE "C",
	"text" text NOT NULL,
	"document_id" text COLLATE "C",
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"industry" text NOT NULL,
	"description" text NOT NULL,
	"website" text,
	"logo_id" text COLLATE "C",
	"talent_key" text NOT NULL,
	"approved_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "companies_logoId_unique" UNIQUE("logo_id")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"company_id" text COLLATE "C" NOT NULL,
	"email" text COLLATE "C" NOT NULL,
	"locale" text NOT NULL,
	"token_hash" text COLLATE "C",
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "invitations_once" UNIQUE("company_id","email")
);
--> statement-breakpoint
CREATE TABLE "recruiters" (
	"user_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"company_id" text COLLATE "C" NOT NULL,
	"job_title" text NOT NULL,
	"is_admin" boolean NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recruiters_of_company" UNIQUE("company_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"company_id" text COLLATE "C" NOT NULL,
	"key" text COLLATE "C" NOT NULL,
	"address" text NOT NULL,
	"place" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"precision" text NOT NULL,
	CONSTRAINT "sites_once" UNIQUE("company_id","key"),
	CONSTRAINT "sites_of_company" UNIQUE("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"owner_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"sent" boolean DEFAULT false NOT NULL,
	"listed" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"reporter_id" text COLLATE "C" NOT NULL,
	"company_id" text COLLATE "C" NOT NULL,
	"conversation_id" text COLLATE "C",
	"posting_id" text COLLATE "C",
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"company_id" text COLLATE "C" NOT NULL,
	"candidate_id" text COLLATE "C",
	"candidate_name" text,
	"posting_title" text,
	"application_id" text COLLATE "C",
	"inquiry_id" text COLLATE "C",
	"created_at" timestamp (3) with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"street" text NOT NULL,
	"cell" text NOT NULL,
	"town" text NOT NULL,
	"postcode" text NOT NULL,
	"number" integer NOT NULL,
	"suffix" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "addresses_pkey" PRIMARY KEY("street","cell","town","postcode","number","suffix")
);
--> statement-breakpoint
CREATE TABLE "loose_files" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"record_id" text COLLATE "C" NOT NULL,
	"user_id" text COLLATE "C",
	"due_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"hits" timestamp (3) with time zone[] NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "postings" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"company_id" text COLLATE "C" NOT NULL,
	"site_id" text COLLATE "C" NOT NULL,
	"contact_recruiter_id" text COLLATE "C",
	"title" text NOT NULL,
	"type" text NOT NULL,
	"industry" text NOT NULL,
	"description" text NOT NULL,
	"min_experience_years" double precision DEFAULT 0 NOT NULL,
	"salary_min" integer,
	"salary_max" integer,
	"required_qualification" text DEFAULT 'none' NOT NULL,
	"languages" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"remote_possible" boolean DEFAULT false NOT NULL,
	"start_date" date,
	"status" text DEFAULT 'draft' NOT NULL,
	"published_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_postings" (
	"user_id" text COLLATE "C" NOT NULL,
	"posting_id" text COLLATE "C" NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_postings_user_id_posting_id_pk" PRIMARY KEY("user_id","posting_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"first_name" text DEFAULT '' NOT NULL,
	"last_name" text DEFAULT '' NOT NULL,
	"postcode" text COLLATE "C",
	"birth_year" integer,
	"qualification" text DEFAULT 'none' NOT NULL,
	"experience_years" double precision DEFAULT 0 NOT NULL,
	"education" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"experience" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"languages" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"desired_types" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"desired_industries" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"open_to_opportunities" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sample_data" (
	"seeded_at" timestamp (3) with time zone PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inquiries" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"recruiter_id" text COLLATE "C",
	"company_id" text COLLATE "C" NOT NULL,
	"candidate_id" text COLLATE "C" NOT NULL,
	"posting_id" text COLLATE "C",
	"message" text NOT NULL,
	"state" text NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"answered_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"role" text NOT NULL,
	"email" text COLLATE "C" NOT NULL,
	"display_name" text NOT NULL,
	"locale" text NOT NULL,
	"password_hash" text,
	"push_enabled" boolean DEFAULT true NOT NULL,
	"email_enabled" boolean DEFAULT true NOT NULL,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "mailed_secrets" ADD CONSTRAINT "mailed_secrets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_posting_id_postings_id_fk" FOREIGN KEY ("posting_id") REFERENCES "public"."postings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_recruiter" FOREIGN KEY ("company_id","recruiter_id") REFERENCES "public"."recruiters"("company_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_interview_id_interviews_id_fk" FOREIGN KEY ("interview_id") REFERENCES "public"."interviews"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_events" ADD CONSTRAINT "application_events_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_events" ADD CONSTRAINT "application_events_by_user_id_users_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "application_events" ADD CONSTRAINT "application_events_new_contact_id_users_id_fk" FOREIGN KEY ("new_contact_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interviews" ADD CONSTRAINT "interviews_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "private_notes" ADD CONSTRAINT "private_notes_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "private_notes" ADD CONSTRAINT "private_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_recruiter_id_users_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_application_id_applications_id_fk" FOREIGN KEY ("application_id") REFERENCES "public"."applications"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recruiters" ADD CONSTRAINT "recruiters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recruiters" ADD CONSTRAINT "recruiters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "postings" ADD CONSTRAINT "postings_site" FOREIGN KEY ("company_id","site_id") REFERENCES "public"."sites"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "postings" ADD CONSTRAINT "postings_contact" FOREIGN KEY ("company_id","contact_recruiter_id") REFERENCES "public"."recruiters"("company_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_postings" ADD CONSTRAINT "saved_postings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_postings" ADD CONSTRAINT "saved_postings_posting_id_postings_id_fk" FOREIGN KEY ("posting_id") REFERENCES "public"."postings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inquiries" ADD CONSTRAINT "inquiries_recruiter_id_users_id_fk" FOREIGN KEY ("recruiter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inquiries" ADD CONSTRAINT "inquiries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inquiries" ADD CONSTRAINT "inquiries_candidate_id_users_id_fk" FOREIGN KEY ("candidate_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inquiries" ADD CONSTRAINT "inquiries_posting_id_postings_id_fk" FOREIGN KEY ("posting_id") REFERENCES "public"."postings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "mailed_secrets_hash_index" ON "mailed_secrets" USING btree ("hash");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "applications_one_active" ON "applications" USING btree ("candidate_id","posting_id") WHERE status not in ('rejected', 'withdrawn');--> statement-breakpoint
CREATE INDEX "applications_candidate_id_created_at_id_index" ON "applications" USING btree ("candidate_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_recruiter_id_created_at_id_index" ON "applications" USING btree ("recruiter_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_company_id_created_at_id_index" ON "applications" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_posting_id_created_at_id_index" ON "applications" USING btree ("posting_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_waiting" ON "applications" USING btree ("company_id","turn_since","id") WHERE turn = 'company';--> statement-breakpoint
CREATE INDEX "applications_due" ON "applications" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "application_events_application_id_position_index" ON "application_events" USING btree ("application_id","position");--> statement-breakpoint
CREATE INDEX "application_events_by_user_id_index" ON "application_events" USING btree ("by_user_id");--> statement-breakpoint
CREATE INDEX "application_events_new_contact" ON "application_events" USING btree ("new_contact_id") WHERE new_contact_id is not null;--> statement-breakpoint
CREATE INDEX "interviews_application_id_position_index" ON "interviews" USING btree ("application_id","position");--> statement-breakpoint
CREATE INDEX "private_notes_application_id_index" ON "private_notes" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "private_notes_author_id_index" ON "private_notes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "tasks_application_id_index" ON "tasks" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "tasks_candidate_id_done_index" ON "tasks" USING btree ("candidate_id","done");--> statement-breakpoint
CREATE INDEX "conversations_candidate_id_last_message_at_id_index" ON "conversations" USING btree ("candidate_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "conversations_recruiter_id_last_message_at_id_index" ON "conversations" USING btree ("recruiter_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "messages_conversation_id_position_index" ON "messages" USING btree ("conversation_id","position");--> statement-breakpoint
CREATE INDEX "messages_unread" ON "messages" USING btree ("conversation_id") WHERE read_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_once" ON "messages" USING btree ("sender_id","conversation_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_document" ON "messages" USING btree ("document_id") WHERE document_id is not null;--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "invitations_expires_at_index" ON "invitations" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "documents_owner_id_index" ON "documents" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_created_at_id_index" ON "notices" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("user_id","application_id") WHERE not read;--> statement-breakpoint
CREATE INDEX "notices_candidate_id_index" ON "notices" USING btree ("candidate_id");--> statement-breakpoint
CREATE INDEX "outbox_due_at_index" ON "outbox" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "rate_limits_expires_at_index" ON "rate_limits" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "postings_company_id_created_at_id_index" ON "postings" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "postings_site_id_status_index" ON "postings" USING btree ("site_id","status");--> statement-breakpoint
CREATE INDEX "postings_contact_recruiter_id_index" ON "postings" USING btree ("contact_recruiter_id");--> statement-breakpoint
CREATE INDEX "profiles_open" ON "profiles" USING btree ("user_id") WHERE open_to_opportunities;--> statement-breakpoint
CREATE INDEX "profiles_open_by_area" ON "profiles" USING btree (left(postcode, 2),"user_id") WHERE open_to_opportunities;--> statement-breakpoint
CREATE UNIQUE INDEX "inquiries_one_pending" ON "inquiries" USING btree ("recruiter_id","candidate_id") WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX "inquiries_expiring" ON "inquiries" USING btree ("created_at") WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX "inquiries_candidate_id_created_at_id_index" ON "inquiries" USING btree ("candidate_id","created_at","id");--> statement-breakpoint
CREATE INDEX "inquiries_recruiter_id_created_at_id_index" ON "inquiries" USING btree ("recruiter_id","created_at","id");
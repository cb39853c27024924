-- The database as the first release left it, with sample rows. Never edit it: later migrations must open it.
CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
CREATE TABLE accounts (
	id text PRIMARY KEY,
	email text NOT NULL UNIQUE,
	role text NOT NULL CHECK (role IN ('student', 'instructor')),
	instructor_code text UNIQUE,
	password_hash text NOT NULL,
	sync_cursor bigint NOT NULL);
CREATE TABLE sessions (
	token_hash text PRIMARY KEY,
	account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
	expires_at bigint NOT NULL);
CREATE INDEX sessions_by_account ON sessions (account_id);
CREATE TABLE failures (
	purpose text NOT NULL,
	email text NOT NULL,
	address text NOT NULL,
	count integer NOT NULL,
	expires_at bigint NOT NULL,
	PRIMARY KEY (email, purpose, address));
CREATE TABLE reports (
	id text PRIMARY KEY,
	student_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
	instructor_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
	fingerprint text NOT NULL,
	range_from text NOT NULL,
	range_to text NOT NULL,
	reviews bigint NOT NULL,
	study_days integer NOT NULL,
	created_at bigint NOT NULL,
	payload text NOT NULL,
	UNIQUE (student_id, instructor_id, fingerprint));
CREATE INDEX reports_by_inbox ON reports (instructor_id, created_at, id);
CREATE INDEX reports_by_age ON reports (created_at);
CREATE TABLE notices (
	id text PRIMARY KEY,
	title text NOT NULL,
	date text NOT NULL,
	url text NOT NULL,
	source text NOT NULL);
CREATE TABLE records (
	account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
	kind text NOT NULL,
	id text NOT NULL,
	data text,
	updated_at bigint NOT NULL,
	seq bigint NOT NULL,
	PRIMARY KEY (account_id, id, kind));
CREATE INDEX records_by_seq ON records (account_id, seq);
CREATE TABLE sync_batches (
	account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
	first_seq bigint NOT NULL,
	last_seq bigint NOT NULL,
	PRIMARY KEY (account_id, last_seq));
INSERT INTO kysely_migration VALUES ('001-first-release', '2027-01-06T10:22:06.508Z');
INSERT INTO kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO accounts VALUES ('597594a0-e548-4789-9742-52ae4c09524d', 'student@example.com', 'student', NULL, 'scrypt$32768$8$3$b857fb57f95829f388b2ee58380fb8fd$88736c0f00b7cee37179fe84a1664c4cf2284c220b1c229ed4edd78cc470dff8', 1772971200000001);
INSERT INTO accounts VALUES ('9eb0a344-214c-4a8c-ad87-817fc99e5d76', 'instructor@example.com', 'instructor', 'WC7-DR9', 'scrypt$32768$8$3$b857fb57f95829f388b2ee58380fb8fd$88736c0f00b7cee37179fe84a1664c4cf2284c220b1c229ed4edd78cc470dff8', 0);
INSERT INTO reports VALUES ('53433ffd-f3c7-4947-8f8f-9ae229734022', '597594a0-e548-4789-9742-52ae4c09524d', '9eb0a344-214c-4a8c-ad87-817fc99e5d76', 'KcugN4j89qHV0934-7CAXrHh9Nw9QrB6FsaSQD02Mq8', '2026-03-01', '2026-03-07', 12, 1, 1772971200000, '{"from":"2026-03-01","to":"2026-03-07","reviews":12,"minutes":6,"days":[{"date":"2026-03-02","reviews":12}],"checked":{"right":7,"total":8},"selfGraded":{"right":3,"total":4},"checks":[],"weakest":[]}');
INSERT INTO notices VALUES ('school-5a3f7b89', 'Fuel reserve policy', '2026-03-01', 'https://school.example/fuel', 'school');
INSERT INTO records VALUES ('597594a0-e548-4789-9742-52ae4c09524d', 'highlight', 'normal-takeoff', '{"createdAt":1772445600000}', 1772445600000, 1772971200000000);
INSERT INTO records VALUES ('597594a0-e548-4789-9742-52ae4c09524d', 'highlight', 'taxi', NULL, 1772445700000, 1772971200000001);
INSERT INTO sync_batches VALUES ('597594a0-e548-4789-9742-52ae4c09524d', 1772971200000000, 1772971200000001);

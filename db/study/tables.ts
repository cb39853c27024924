/**
 * All derived from the records of the study log: see catchUp.ts. `study_reviews` repeats those that
 * count, since a deleted record no longer says which card and day it belonged to.
 */
export const STUDY_TABLES = `
	CREATE TABLE study_cursor (seq INTEGER NOT NULL, cleared INTEGER NOT NULL);
	INSERT INTO study_cursor VALUES (0, 0);

	CREATE TABLE study_reviews (
		id TEXT PRIMARY KEY,
		card TEXT NOT NULL,
		position INTEGER NOT NULL,
		rating INTEGER NOT NULL,
		at INTEGER NOT NULL,
		day INTEGER NOT NULL,
		procedure_id TEXT NOT NULL,
		airplane TEXT NOT NULL,
		checked INTEGER NOT NULL,
		passed INTEGER NOT NULL,
		elapsed_ms INTEGER NOT NULL
	);
	CREATE INDEX study_reviews_by_card ON study_reviews (card);

	CREATE TABLE study_cards (card TEXT PRIMARY KEY, data TEXT) WITHOUT ROWID;

	CREATE TABLE study_totals (
		day INTEGER NOT NULL,
		procedure_id TEXT NOT NULL,
		airplane TEXT NOT NULL,
		reviews INTEGER NOT NULL,
		passed INTEGER NOT NULL,
		checked INTEGER NOT NULL,
		checked_passed INTEGER NOT NULL,
		elapsed_ms INTEGER NOT NULL,
		PRIMARY KEY (day, procedure_id, airplane)
	) WITHOUT ROWID;

	CREATE INDEX study_stale_cards ON study_cards (card) WHERE data IS NULL;

	CREATE TRIGGER study_review_added AFTER INSERT ON study_reviews BEGIN
		INSERT OR REPLACE INTO study_cards VALUES (new.card, NULL);
		INSERT INTO study_totals
		VALUES (new.day, new.procedure_id, new.airplane, 1, new.passed, new.checked, new.checked * new.passed, new.elapsed_ms)
		ON CONFLICT DO UPDATE SET
			reviews = reviews + 1,
			passed = passed + excluded.passed,
			checked = checked + excluded.checked,
			checked_passed = checked_passed + excluded.checked_passed,
			elapsed_ms = elapsed_ms + excluded.elapsed_ms;
	END;

	CREATE TRIGGER study_review_removed AFTER DELETE ON study_reviews BEGIN
		UPDATE study_cards SET data = NULL WHERE card = old.card;
		UPDATE study_totals SET
			reviews = reviews - 1,
			passed = passed - old.passed,
			checked = checked - old.checked,
			checked_passed = checked_passed - old.checked * old.passed,
			elapsed_ms = elapsed_ms - old.elapsed_ms
		WHERE day = old.day AND procedure_id = old.procedure_id AND airplane = old.airplane;
		DELETE FROM study_totals
		WHERE day = old.day AND procedure_id = old.procedure_id AND airplane = old.airplane AND reviews = 0;
	END`;

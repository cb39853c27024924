-- user.db as the first release wrote it. Add a row for a new kind of record, and change nothing else.
BEGIN TRANSACTION;
CREATE TABLE records (
		kind TEXT NOT NULL,
		id TEXT NOT NULL,
		data TEXT,
		updated_at INTEGER NOT NULL,
		deleted INTEGER NOT NULL DEFAULT 0,
		seq INTEGER NOT NULL UNIQUE, synced_at INTEGER,
		PRIMARY KEY (kind, id)
	);
INSERT INTO records VALUES('highlight','normal-takeoff','{"createdAt":1772463600000}',1772463600000,0,1,1772463600000);
INSERT INTO records VALUES('study-log','reset-1','{"reset":true,"position":1772463599000}',1772463600000,0,2,1772463600000);
INSERT INTO records VALUES('study-log','review-1','{"card":"normal-takeoff/vr=55 KIAS","procedureId":"normal-takeoff","airplane":"C172S","rating":3,"at":1772463600000,"day":20514,"position":1772463600000,"elapsedMs":4200,"correct":true}',1772463600000,0,3,1772463600000);
INSERT INTO records VALUES('knowledge-check','check-1','{"certificate":"private","airplane":"C172S","items":[{"format":"choice","prompt":"At what speed do you rotate?","answer":"55 KIAS","choices":["55 KIAS","62 KIAS"],"questionId":"normal-takeoff/vr","procedureId":"normal-takeoff","procedureTitle":"Normal takeoff","step":{"id":"rotate","number":5,"text":"At 55 KIAS, ease back."},"given":"55 KIAS"}],"result":{"at":1772463600000,"day":20514,"correct":1}}',1772463600000,0,4,1772463600000);
INSERT INTO records VALUES('sent-report','report-1','{"instructorCode":"ABC-DEF","rangeFrom":"2026-02-01","rangeTo":"2026-03-02","expiresAt":"2026-04-01T15:00:00.000Z"}',1772463600000,0,5,1772463600000);
INSERT INTO records VALUES('checklistRun','N011PR/before-start','{"airplaneId":"N011PR","checklistId":"before-start","ticks":[{"id":"brakes","wording":"Brakes\nSet\n"}],"startedAt":1772463600000,"resumedAt":1772463601000}',1772463600000,0,6,1772463600000);
INSERT INTO records VALUES('libraryBookmark','14 CFR 91.155','{"title":"Basic VFR weather minimums"}',1772463600000,0,7,1772463600000);
INSERT INTO records VALUES('favoriteRoute','khef-kcho','{}',1772463600000,0,8,1772463600000);
INSERT INTO records VALUES('riskAssessment','assessment-1','{"at":1772463600000,"rules":"vfr","tail":"N011PR","answers":{"sleep":5,"wings":-3},"total":2,"level":"low"}',1772463600000,0,9,1772463600000);
INSERT INTO records VALUES('personalMinimums','own','{"ceilingFt":3000,"visibilitySm":5.5,"maxWindKt":20,"maxCrosswindKt":8,"nightAllowed":false}',1772463600000,0,10,1772463600000);
INSERT INTO records VALUES('recitation','recitation-1','{"sheetId":"pre-solo","maneuverId":"taxi","airplane":"C172S","complete":true,"at":1772463600000,"mode":"typed","text":"Check the brakes at once; it''s a walking pace from there."}',1772463600000,0,11,1772463600000);
INSERT INTO records VALUES('recitation','recitation-2','{"sheetId":"pre-solo","maneuverId":"taxi","airplane":"C172S","complete":false,"at":1772463600000,"mode":"spoken","seconds":12.5}',1772463600000,0,12,1772463600000);
INSERT INTO records VALUES('instructorSheet','sheet-1','{"form":"flightReview","student":"Student One","date":"2026-03-02","certificate":"private","part":"61","multiengine":false,"ticks":["rules"],"entries":{"ground":"1.2"},"remarks":"Held 30° of bank.\nCrosswinds next."}',1772463600000,0,13,1772463600000);
INSERT INTO records VALUES('endorsementDraft','draft-1','{"template":{"id":"A.1","revision":"K","revisedOn":"2025-11-14","page":"A-1","group":"Sample","title":"Sample endorsement","citation":"§ 61.56(a)","rules":[{"id":"14 CFR 61.56","at":"a"}],"guidance":"Sample guidance.","note":"Sample note.","text":"Sample wording for [name].","signature":"Sample signature"},"fields":{"pilot":"Student One","signedOn":"2026-03-02"},"createdAt":1772463600000}',1772463600000,0,14,1772463600000);
INSERT INTO records VALUES('local:download','afh-6','{"title":"Chapter 6","shelf":"Handbooks","sha256":"abababababababababababababababababababababababababababababababab"}',1772463600000,0,15,NULL);
INSERT INTO records VALUES('highlight','taxi',NULL,1772463600000,1,16,NULL);
CREATE TABLE study_cursor (seq INTEGER NOT NULL, cleared INTEGER NOT NULL);
INSERT INTO study_cursor VALUES(3,1772463599000);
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
INSERT INTO study_reviews VALUES('review-1','normal-takeoff/vr=55 KIAS',1772463600000,3,1772463600000,20514,'normal-takeoff','C172S',1,1,4200);
CREATE TABLE study_cards (card TEXT PRIMARY KEY, data TEXT) WITHOUT ROWID;
INSERT INTO study_cards VALUES('normal-takeoff/vr=55 KIAS','{"state":"learning","stability":2.3065,"difficulty":2.11810397,"step":1,"reps":1,"lapses":0,"firstDay":20514,"lastDay":20514,"position":1772463600000,"dueDay":20514,"dueAt":1772464200000}');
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
INSERT INTO study_totals VALUES(20514,'normal-takeoff','C172S',1,1,1,1,4200);
CREATE TABLE owners (
		id TEXT PRIMARY KEY,
		present INTEGER NOT NULL,
		cursor INTEGER NOT NULL DEFAULT 0
	);
INSERT INTO owners VALUES('student@example.com',0,0);
INSERT INTO owners VALUES('instructor@example.com',1,7);
CREATE TABLE parked_records (
		owner TEXT NOT NULL,
		kind TEXT NOT NULL,
		id TEXT NOT NULL,
		data TEXT,
		updated_at INTEGER NOT NULL,
		deleted INTEGER NOT NULL,
		synced_at INTEGER
	);
INSERT INTO parked_records VALUES('student@example.com','highlight','steep-turns','{"createdAt":1772463600000}',1772463600000,0,NULL);
CREATE INDEX study_reviews_by_card ON study_reviews (card);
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
	END;
CREATE INDEX unsent_records ON records (seq) WHERE synced_at IS NOT updated_at;
COMMIT;
PRAGMA user_version = 3;

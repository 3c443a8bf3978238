CREATE TYPE abuse_reason AS ENUM ('offensive', 'personal_information', 'spam', 'other');

-- A row exists until a verifier dismisses it.
CREATE TABLE abuse_reports (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    record_id uuid NOT NULL REFERENCES records ON DELETE CASCADE,
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    reason abuse_reason NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (record_id, reporter_id)
);
CREATE INDEX abuse_reports_by_reporter ON abuse_reports (reporter_id);

-- An abuse report needs attention only while its record is public. Reversing a rejection, removal
-- or suspension therefore returns the record to the queue.
CREATE VIEW reported_records AS
SELECT id, user_id, project_id, species_id, state, submitted_at
FROM records
WHERE id = ANY (ARRAY(SELECT record_id FROM abuse_reports)) AND is_publicly_listed;

-- The removals and suspensions in force. A row accompanies records.is_removed_from_public or
-- users.is_suspended.
CREATE TABLE restrictions (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    record_id uuid UNIQUE REFERENCES records ON DELETE CASCADE,
    user_id uuid UNIQUE REFERENCES users ON DELETE CASCADE,
    verifier_id uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (num_nonnulls(record_id, user_id) = 1)
);
CREATE INDEX restrictions_by_verifier ON restrictions (verifier_id);

-- The included columns let the queue's filters and counts read the index alone.
CREATE INDEX records_submitted ON records (submitted_at, id)
    INCLUDE (project_id, species_id, user_id) WHERE state = 'submitted';

ALTER TABLE record_history
    -- records.last_mutation_id at the time. It differs once the recorder has edited the record.
    ADD COLUMN record_mutation_id uuid,
    ADD COLUMN is_undone boolean NOT NULL DEFAULT false,
    ADD COLUMN is_mail_sent boolean NOT NULL DEFAULT false;

-- The id of a record's last decision in force, or NULL if the recorder has edited it since.
CREATE FUNCTION find_undoable_decision(selected_record_id uuid)
RETURNS bigint LANGUAGE sql STABLE
RETURN (
    SELECT max(entry.id)
    FROM record_history AS entry JOIN records ON records.id = entry.record_id
    WHERE records.id = selected_record_id
        AND entry.action <> 'undone'
        AND NOT entry.is_undone
        AND entry.record_mutation_id IS NOT DISTINCT FROM records.last_mutation_id
);

CREATE TABLE hidden_reports (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    record_id uuid NOT NULL REFERENCES records ON DELETE CASCADE,
    PRIMARY KEY (user_id, record_id)
);
CREATE INDEX hidden_reports_by_record ON hidden_reports (record_id);

CREATE TABLE user_blocks (
    -- Clients receive this id and never blocked_user_id.
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The alias that was public at the time of the block. A later one may be private.
    alias text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, blocked_user_id)
);
CREATE INDEX user_blocks_by_blocked_user ON user_blocks (blocked_user_id);

-- The reports that a viewer chose not to see. A block must tell its owner nothing new, so it
-- removes only reports that carry the alias: never an anonymous report, and never part of a count.
CREATE VIEW excluded_reports AS
SELECT hidden_reports.user_id AS viewer_id, sequence_number, cell_id, project_id, is_count_only
FROM hidden_reports
JOIN records ON records.id = hidden_reports.record_id
WHERE records.is_publicly_listed
UNION ALL
SELECT user_blocks.user_id, sequence_number, cell_id, project_id, is_count_only
FROM user_blocks
JOIN users AS authors ON authors.id = user_blocks.blocked_user_id
JOIN records ON records.user_id = authors.id
WHERE authors.show_alias AND records.is_publicly_listed;

-- The number of visible records in each occupied cell. Only update_cell_counts writes it.
CREATE TABLE cell_counts (
    cell_id integer NOT NULL,
    project_id project_id NOT NULL,
    is_count_only boolean NOT NULL,
    record_count bigint NOT NULL,
    PRIMARY KEY (cell_id, project_id, is_count_only) INCLUDE (record_count)
);

CREATE FUNCTION update_cell_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF (OLD.is_visible, OLD.cell_id, OLD.project_id, OLD.is_count_only)
        = (NEW.is_visible, NEW.cell_id, NEW.project_id, NEW.is_count_only) THEN
        RETURN NULL;
    END IF;
    -- Without this lock, transactions that change two cells in opposite orders would deadlock.
    PERFORM pg_advisory_xact_lock('cell_counts'::regclass::bigint);
    IF OLD.is_visible THEN
        MERGE INTO cell_counts USING (SELECT) AS source
        ON (cell_id, project_id, is_count_only) = (OLD.cell_id, OLD.project_id, OLD.is_count_only)
        WHEN MATCHED AND record_count = 1 THEN DELETE
        WHEN MATCHED THEN UPDATE SET record_count = record_count - 1;
    END IF;
    IF NEW.is_visible THEN
        INSERT INTO cell_counts VALUES (NEW.cell_id, NEW.project_id, NEW.is_count_only, 1)
        ON CONFLICT (cell_id, project_id, is_count_only)
        DO UPDATE SET record_count = cell_counts.record_count + 1;
    END IF;
    RETURN NULL;
END
$$;

-- Deferred, so that the lock is held only during the commit, which NOTIFY serialises anyway.
CREATE CONSTRAINT TRIGGER records_update_cell_counts AFTER INSERT OR UPDATE OR DELETE ON records
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_cell_counts();

-- Applies the filters and the viewer's exclusions. It returns no exact position, time or owner.
-- The planner inlines this function and the following ones into the calling query.
CREATE FUNCTION find_visible_records(
    first_cell_id integer, last_cell_id integer,
    selected_project_id project_id, selected_species_id text, current_viewer_id uuid
)
RETURNS TABLE (
    cell_id integer, project_id project_id, is_count_only boolean,
    observed_date date, sequence_number bigint
)
LANGUAGE sql STABLE
BEGIN ATOMIC
    SELECT cell_id, project_id, is_count_only, observed_date, sequence_number
    FROM records
    WHERE is_visible
        AND cell_id BETWEEN first_cell_id AND last_cell_id
        -- With `parameter IS NULL OR`, a cached plan expects almost no rows and sorts them.
        AND CASE WHEN selected_project_id IS NULL THEN true
            ELSE project_id = selected_project_id END
        -- A count that responded to the species filter would disclose its species.
        AND CASE WHEN selected_species_id IS NULL THEN true
            ELSE species_id = selected_species_id AND NOT is_count_only END
        AND (current_viewer_id IS NULL OR sequence_number NOT IN (
            SELECT sequence_number FROM excluded_reports WHERE viewer_id = current_viewer_id
        ));
END;

-- Only one branch runs: cell_counts cannot answer for a species.
CREATE FUNCTION count_visible_records(
    first_cell_ids integer[], last_cell_ids integer[],
    selected_project_id project_id, selected_species_id text, current_viewer_id uuid
)
RETURNS TABLE (cell_id integer, project_id project_id, is_count_only boolean, record_count bigint)
LANGUAGE sql STABLE
BEGIN ATOMIC
    SELECT cell_id, project_id, is_count_only, record_count - coalesce(excluded_count, 0)
    FROM unnest(first_cell_ids, last_cell_ids) AS ranges (first_id, last_id)
    CROSS JOIN LATERAL (
        SELECT cell_id, project_id, is_count_only, record_count
        FROM cell_counts
        WHERE cell_id BETWEEN first_id AND last_id
            AND project_id = coalesce(selected_project_id, project_id)
        -- Prevents flattening, so that the plan is always one index scan per range.
        OFFSET 0
    ) AS counts
    LEFT JOIN (
        -- A report can be both hidden and blocked.
        SELECT cell_id, project_id, is_count_only, count(DISTINCT sequence_number) AS excluded_count
        FROM excluded_reports
        WHERE viewer_id = current_viewer_id
        GROUP BY cell_id, project_id, is_count_only
    ) AS exclusions USING (cell_id, project_id, is_count_only)
    WHERE selected_species_id IS NULL AND record_count > coalesce(excluded_count, 0)
    UNION ALL
    SELECT counts.*
    FROM unnest(first_cell_ids, last_cell_ids) AS ranges (first_id, last_id)
    CROSS JOIN LATERAL (
        SELECT cell_id, project_id, is_count_only, count(*)
        FROM find_visible_records(
            first_id, last_id, selected_project_id, selected_species_id, current_viewer_id
        )
        GROUP BY cell_id, project_id, is_count_only
    ) AS counts
    WHERE selected_species_id IS NOT NULL;
END;

-- The newest reports from earliest_date on that precede (before_date, before_sequence_number).
CREATE FUNCTION find_newest_reports(
    first_cell_ids integer[], last_cell_ids integer[],
    selected_project_id project_id, selected_species_id text, current_viewer_id uuid,
    earliest_date date, before_date date, before_sequence_number bigint, max_report_count bigint
)
RETURNS TABLE (cell_id integer, observed_date date, sequence_number bigint)
LANGUAGE sql STABLE
BEGIN ATOMIC
    SELECT reports.*
    FROM unnest(first_cell_ids, last_cell_ids) AS ranges (first_id, last_id)
    CROSS JOIN LATERAL (
        SELECT cell_id, observed_date, sequence_number
        FROM find_visible_records(
            first_id, last_id, selected_project_id, selected_species_id, current_viewer_id
        )
        WHERE NOT is_count_only
            AND observed_date BETWEEN earliest_date AND before_date
            AND (observed_date < before_date OR sequence_number < before_sequence_number)
        -- Prevents flattening, so that the plan is always one index scan per range.
        OFFSET 0
    ) AS reports
    ORDER BY observed_date DESC, sequence_number DESC
    LIMIT max_report_count;
END;

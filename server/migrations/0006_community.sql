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
SELECT hidden_reports.user_id AS viewer_id, records.sequence_number
FROM hidden_reports
JOIN records ON records.id = hidden_reports.record_id
WHERE NOT records.is_count_only
UNION ALL
SELECT user_blocks.user_id, records.sequence_number
FROM user_blocks
JOIN users AS authors ON authors.id = user_blocks.blocked_user_id
JOIN records ON records.user_id = authors.id
WHERE authors.show_alias AND NOT records.is_count_only;

-- The one filter behind every community response. It reads only records_visible_by_cell, which
-- holds no exact position, time or owner. The planner inlines it into the calling query.
CREATE FUNCTION find_visible_records(
    first_cell_ids integer[],
    last_cell_ids integer[],
    selected_project_id project_id,
    selected_species_id text,
    current_viewer_id uuid
)
RETURNS TABLE (
    cell_id integer,
    project_id project_id,
    is_count_only boolean,
    observed_date date,
    sequence_number bigint
)
LANGUAGE sql STABLE PARALLEL SAFE
BEGIN ATOMIC
    SELECT matches.*
    FROM unnest(first_cell_ids, last_cell_ids) AS ranges (first_cell_id, last_cell_id)
    CROSS JOIN LATERAL (
        SELECT cell_id, project_id, is_count_only, observed_date, sequence_number
        FROM records
        WHERE is_visible
            AND cell_id BETWEEN ranges.first_cell_id AND ranges.last_cell_id
            -- With `parameter IS NULL OR`, a cached plan expects almost no rows and sorts them.
            AND CASE WHEN selected_project_id IS NULL THEN true
                ELSE project_id = selected_project_id END
            -- A count that responded to the species filter would disclose its species.
            AND CASE WHEN selected_species_id IS NULL THEN true
                ELSE species_id = selected_species_id AND NOT is_count_only END
            -- EXISTS is evaluated once, so a viewer without exclusions pays no lookup per row.
            AND (NOT EXISTS (SELECT FROM excluded_reports WHERE viewer_id = current_viewer_id)
                OR sequence_number NOT IN (
                    SELECT sequence_number FROM excluded_reports WHERE viewer_id = current_viewer_id
                ))
        -- Prevents flattening, so that the plan is always one index scan per range.
        OFFSET 0
    ) AS matches;
END;

WITH bounds AS MATERIALIZED (
    SELECT
        coalesce($6::date, 'infinity') AS before_date,
        -- If the cursor's report is no longer listed, its date is repeated and nothing is skipped.
        coalesce(
            (SELECT sequence_number FROM records WHERE id = $7 AND is_publicly_listed),
            9223372036854775807
        ) AS before_sequence_number
),
-- A busy area fills its page from 90 days, and the index discards older entries cheaply.
recent_reports AS (
    SELECT reports.*
    FROM bounds, find_newest_reports(
        $1, $2, $3, $4, $5, coalesce($6, current_date) - 90, before_date, before_sequence_number, $8
    ) AS reports
),
page AS (
    SELECT * FROM recent_reports
    UNION
    SELECT reports.*
    FROM bounds, find_newest_reports(
        $1, $2, $3, $4, $5, '-infinity', before_date, before_sequence_number, $8
    ) AS reports
    WHERE (SELECT count(*) FROM recent_reports) < $8
)
SELECT
    records.id,
    records.project_id AS "project_id: ProjectId",
    records.species_id,
    records.observed_date,
    records.cell_id,
    records.state AS "state: RecordState",
    (SELECT alias FROM users WHERE id = records.user_id AND show_alias) AS alias,
    (SELECT id FROM photos WHERE record_id = records.id ORDER BY position LIMIT 1) AS photo_id
FROM page
JOIN records USING (cell_id, observed_date, sequence_number)
WHERE records.is_visible
ORDER BY observed_date DESC, sequence_number DESC

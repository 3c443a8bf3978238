WITH page AS (
    SELECT cell_id, observed_date, sequence_number
    FROM find_visible_records($1, $2, $3, $4, $5)
    WHERE NOT is_count_only
        -- If the cursor's report is no longer listed, its date is repeated and nothing is skipped.
        AND ($6::date IS NULL OR (observed_date, sequence_number) < ($6, coalesce(
            (SELECT sequence_number FROM records WHERE id = $7 AND is_publicly_listed),
            9223372036854775807
        )))
    ORDER BY observed_date DESC, sequence_number DESC
    LIMIT $8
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

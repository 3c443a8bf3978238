-- $1 verifier id, $2 project, $3 species id or 'unidentified', $4 to $6 cursor, $7 row limit.
-- With `parameter IS NULL OR` as a filter, a cached plan expects almost no rows and sorts them.
SELECT is_reported AS "is_reported!", submitted_at AS "submitted_at!", id AS "id!"
FROM (
    SELECT true AS is_reported, submitted_at, id
    FROM reported_records
    WHERE user_id IS DISTINCT FROM $1
        AND coalesce(project_id = $2, true)
        AND coalesce(coalesce(species_id, 'unidentified') = $3, true)
        AND coalesce($4 AND (submitted_at, id) > ($5, $6), true)
    UNION ALL (
        SELECT false, submitted_at, id
        FROM records
        WHERE state = 'submitted'
            AND user_id IS DISTINCT FROM $1
            AND coalesce(project_id = $2, true)
            AND coalesce(coalesce(species_id, 'unidentified') = $3, true)
            AND (submitted_at, id) > (
                CASE WHEN NOT $4 THEN $5 ELSE '-infinity' END,
                coalesce($6, '00000000-0000-0000-0000-000000000000')
            )
            AND id NOT IN (SELECT id FROM reported_records)
        ORDER BY submitted_at, id
        LIMIT $7
    )
) AS queue
ORDER BY is_reported DESC, submitted_at, id
LIMIT $7

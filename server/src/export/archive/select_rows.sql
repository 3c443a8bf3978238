-- One row for each published record, and one for each survey that found nothing. No exact
-- position, time of day or free text other than a public alias leaves the database.
SELECT
    coalesce(surveys.id, records.id) AS "source_id!",
    records.observed_date AS "observed_date!",
    records.cell_id AS "cell_id!",
    records.accuracy_m AS "accuracy_m?",
    surveys.duration_minutes AS "duration_minutes?",
    surveys.searcher_count AS "searcher_count?",
    surveys.id IS NULL OR NOT EXISTS (
        SELECT FROM records AS members
        WHERE members.survey_id = surveys.id
            AND members.user_id IS NOT DISTINCT FROM surveys.user_id
            AND NOT (members.state = 'verified' AND members.is_publicly_listed)
    ) AS "is_complete!",
    records.id AS "record_id?",
    records.project_id AS "project_id!: ProjectId",
    records.species_id AS "species_id?",
    records.original_species_id AS "original_species_id?",
    records.species_confidence AS "species_confidence!: SpeciesConfidence",
    records.count AS "count!",
    records.details AS "details!: Json<Details>",
    users.alias AS "alias?"
FROM records
LEFT JOIN surveys
    ON surveys.id = records.survey_id AND surveys.user_id IS NOT DISTINCT FROM records.user_id
        AND records.project_id = 'eggcase'
LEFT JOIN users ON users.id = records.user_id AND users.show_alias
WHERE records.state = 'verified' AND records.is_publicly_listed

UNION ALL

SELECT
    surveys.id,
    compute_local_date(surveys.observed_at, surveys.utc_offset_minutes),
    compute_cell_id(surveys.lat, surveys.lng, false),
    surveys.accuracy_m,
    surveys.duration_minutes,
    surveys.searcher_count,
    true, NULL, 'eggcase', NULL, NULL, 'unsure', 0, '{}', NULL
FROM surveys
LEFT JOIN users ON users.id = surveys.user_id
-- A lack of records proves nothing by itself: they may be deleted or still on the phone.
WHERE surveys.found_nothing
    AND NOT coalesce(users.is_suspended, surveys.was_author_suspended)
    AND NOT EXISTS (
        SELECT FROM records
        WHERE records.survey_id = surveys.id AND records.user_id IS NOT DISTINCT FROM surveys.user_id
    )

-- The rows of one event are adjacent. Ids are random, so the order discloses no time of day.
ORDER BY "source_id!", "duration_minutes?", "observed_date!", "record_id?"

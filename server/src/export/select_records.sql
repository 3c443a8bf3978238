SELECT
    records.id AS "id!",
    records.project_id::text AS "project_id!",
    records.state::text AS "state!",
    records.reject_reason,
    records.species_id,
    records.original_species_id,
    records.unlisted_species_name,
    records.species_confidence::text AS "species_confidence!",
    records.observed_at AS "observed_at!",
    records.utc_offset_minutes AS "utc_offset_minutes!",
    records.lat AS "lat!",
    records.lng AS "lng!",
    records.accuracy_m,
    records.count AS "count!",
    records.notes AS "notes!",
    records.details AS "details!: Json<Details>",
    records.is_count_only AS "is_count_only!",
    records.is_removed_from_public AS "is_removed_from_public!",
    records.is_author_suspended AS "is_author_suspended!",
    records.submitted_at AS "submitted_at!",
    records.updated_at AS "updated_at!",
    records.user_id,
    users.alias AS "alias?",
    users.contact_email AS "contact_email?",
    records.survey_id,
    surveys.duration_minutes AS "survey_duration_minutes?",
    surveys.searcher_count AS "survey_searcher_count?"
FROM records
LEFT JOIN users ON users.id = records.user_id
LEFT JOIN surveys
    ON surveys.id = records.survey_id AND surveys.user_id IS NOT DISTINCT FROM records.user_id

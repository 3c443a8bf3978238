SELECT
    id, user_id, version, last_mutation_id, survey_id, species_id, original_species_id,
    unlisted_species_name, observed_at, utc_offset_minutes, lat, lng, accuracy_m, count, notes,
    reject_reason, is_count_only, is_removed_from_public, is_visible,
    created_at, updated_at, submitted_at,
    project_id AS "project_id: ProjectId",
    species_confidence AS "species_confidence: SpeciesConfidence",
    state AS "state: RecordState",
    details AS "details: Json<Details>",
    ARRAY(SELECT id FROM photos WHERE record_id = records.id ORDER BY position) AS "photo_ids!",
    to_jsonb(ARRAY(
        SELECT jsonb_build_object(
            'action', entry.action,
            'speciesId', entry.species_id,
            'previousSpeciesId', entry.previous_species_id,
            'reason', entry.reason,
            'createdAt', entry.created_at
        )
        FROM record_history AS entry WHERE entry.record_id = records.id ORDER BY entry.id
    )) AS "history!: Json<Vec<HistoryEntry>>"
FROM records
WHERE id = ANY($1)
ORDER BY array_position($1, id)

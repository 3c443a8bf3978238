INSERT INTO records (
    id, user_id, revision, project_id, survey_id, species_id, original_species_id,
    unlisted_species_name, species_confidence, observed_at, utc_offset_minutes, lat, lng,
    accuracy_m, count, notes, details, is_count_only, is_author_suspended
)
VALUES (
    $1, $2, $3, $4, $5, $6, $6,
    $7, $8, $9, $10, $11, $12,
    $13, $14, $15, $16, $17, (SELECT is_suspended FROM users WHERE id = $2)
)
ON CONFLICT (id) DO NOTHING

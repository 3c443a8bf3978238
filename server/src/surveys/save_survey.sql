INSERT INTO surveys (
    id, user_id, revision, last_mutation_id, observed_at, utc_offset_minutes, lat, lng, accuracy_m,
    duration_minutes, searcher_count, found_nothing, notes
)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
ON CONFLICT (id) DO UPDATE
SET revision = $3,
    last_mutation_id = $4,
    observed_at = $5,
    utc_offset_minutes = $6,
    lat = $7,
    lng = $8,
    accuracy_m = $9,
    duration_minutes = $10,
    searcher_count = $11,
    found_nothing = $12,
    notes = $13,
    version = surveys.version + 1,
    updated_at = now()
WHERE surveys.user_id = $2

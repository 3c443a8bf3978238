UPDATE records
SET last_mutation_id = $2,
    survey_id = $3,
    species_id = $4,
    -- Sending a verifier's correction back unchanged does not make it the recorder's identification.
    original_species_id = CASE WHEN species_id IS DISTINCT FROM $4 THEN $4 ELSE original_species_id END,
    unlisted_species_name = $5,
    species_confidence = $6,
    observed_at = $7,
    utc_offset_minutes = $8,
    lat = $9,
    lng = $10,
    accuracy_m = $11,
    count = $12,
    notes = $13,
    details = $14,
    state = 'submitted',
    submitted_at = CASE WHEN state = 'submitted' THEN submitted_at ELSE now() END
WHERE id = $1

-- Profile setup is the only way to set contact_email, and it requires an alias.
SELECT
    users.contact_email AS "contact_email!",
    users.alias AS "alias!",
    users.language AS "language: _",
    records.observed_date,
    entry.species_id,
    entry.previous_species_id,
    entry.reason AS reject_reason
FROM record_history AS entry
JOIN records ON records.id = entry.record_id
JOIN users ON users.id = records.user_id
WHERE entry.id = $1
    AND NOT entry.is_undone
    AND NOT entry.is_mail_sent
    AND users.contact_email IS NOT NULL

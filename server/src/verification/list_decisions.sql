SELECT
    id, record_id, species_id, previous_species_id, reason, created_at,
    action AS "action: HistoryAction",
    id IS NOT DISTINCT FROM find_undoable_decision(record_id) AS "can_undo!"
FROM record_history
WHERE verifier_id = $1 AND id < $2 AND action <> 'undone' AND NOT is_undone
ORDER BY id DESC
LIMIT $3

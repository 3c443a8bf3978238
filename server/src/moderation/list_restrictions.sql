SELECT
    restrictions.id,
    restrictions.record_id,
    restrictions.created_at,
    coalesce(restrictions.user_id, records.user_id) AS user_id
FROM restrictions LEFT JOIN records ON records.id = restrictions.record_id
WHERE coalesce(restrictions.user_id, records.user_id) IS DISTINCT FROM $1 AND restrictions.id < $2
ORDER BY restrictions.id DESC
LIMIT $3

-- Each branch has its own limit, so that a page reads at most three times $3 index entries.
SELECT id AS "id!", revision AS "revision!", is_deleted AS "is_deleted!"
FROM (
    (SELECT id, revision, false AS is_deleted FROM records
     WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3)
    UNION ALL
    (SELECT id, revision, false FROM surveys
     WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3)
    UNION ALL
    (SELECT id, revision, true FROM tombstones
     WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3)
) AS changes
ORDER BY revision
LIMIT $3

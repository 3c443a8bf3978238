SELECT coalesce(sum(record_count), 0)::bigint AS "report_count!"
FROM count_visible_records($1, $2, $3, $4, $5)
WHERE NOT is_count_only

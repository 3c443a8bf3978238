SELECT count(*) AS "report_count!"
FROM find_visible_records($1, $2, $3, $4, $5)
WHERE NOT is_count_only

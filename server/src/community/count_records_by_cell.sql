SELECT
    cell_id AS "cell_id!",
    project_id AS "project_id!: ProjectId",
    is_count_only AS "is_count_only!",
    record_count AS "report_count!"
FROM count_visible_records($1, $2, $3, $4, $5)

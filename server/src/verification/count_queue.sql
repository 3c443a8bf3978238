SELECT
    project_id AS "project_id!: ProjectId",
    species_id,
    count(*) AS "record_count!"
FROM (
    SELECT user_id, project_id, species_id FROM records WHERE state = 'submitted'
    UNION ALL
    SELECT user_id, project_id, species_id FROM reported_records WHERE state <> 'submitted'
) AS queue
WHERE user_id IS DISTINCT FROM $1
GROUP BY project_id, species_id

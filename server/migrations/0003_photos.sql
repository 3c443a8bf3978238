-- No foreign key cascades to this table: deleting a row must also enqueue the deletion of its files.
CREATE TABLE photos (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    -- The recordId of the upload request. That record usually does not exist yet.
    upload_record_id uuid NOT NULL,
    -- Both NULL until a record claims the photo. The first photo has position 1.
    record_id uuid REFERENCES records,
    position integer,
    storage_key uuid NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((record_id IS NULL) = (position IS NULL))
);
CREATE INDEX photos_by_record ON photos (record_id, position) WHERE record_id IS NOT NULL;
CREATE INDEX photos_by_owner ON photos (user_id);
CREATE INDEX photos_unclaimed_by_owner ON photos (user_id) WHERE record_id IS NULL;

-- Files that are being written and have no photos row yet. A row that outlives its request marks
-- files that a crash left in the object store.
CREATE TABLE pending_uploads (
    storage_key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    created_at timestamptz NOT NULL DEFAULT now()
);

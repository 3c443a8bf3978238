CREATE TYPE project_id AS ENUM ('eggcase', 'sighting', 'basking', 'angling', 'entanglement');
CREATE TYPE species_confidence AS ENUM ('sure', 'probable', 'unsure');
CREATE TYPE record_state AS ENUM ('submitted', 'verified', 'rejected');
CREATE TYPE history_action AS ENUM ('verified', 'rejected', 'species_changed', 'undone');

-- The row-major number of a public position on the 0.01 degree grid. A count-only position is
-- rounded to 0.1 degrees. This is the only place where exact coordinates become public ones.
CREATE FUNCTION compute_cell_id(lat double precision, lng double precision, is_count_only boolean)
RETURNS integer LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ((round(lat::numeric, CASE WHEN is_count_only THEN 1 ELSE 2 END) * 100)::integer + 9000) * 36000
     + ((round(lng::numeric, CASE WHEN is_count_only THEN 1 ELSE 2 END) * 100)::integer + 18000) % 36000;

CREATE FUNCTION compute_local_date(instant timestamptz, utc_offset_minutes integer)
RETURNS date LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ((instant AT TIME ZONE 'UTC') + make_interval(mins => utc_offset_minutes))::date;

CREATE FUNCTION is_record_visible(
    state record_state, is_removed_from_public boolean, is_author_suspended boolean
)
RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN state <> 'rejected' AND NOT is_removed_from_public AND NOT is_author_suspended;

CREATE TABLE records (
    id uuid PRIMARY KEY,
    -- The order of arrival. Public order uses it because observed_at would disclose the time of day.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    -- NULL after the owner deleted their account and kept their records.
    user_id uuid REFERENCES users,
    revision bigint NOT NULL,
    version integer NOT NULL DEFAULT 1,
    last_mutation_id uuid,
    project_id project_id NOT NULL,
    -- No foreign key: the survey may arrive later or never, and counts only if it has the same owner.
    survey_id uuid,
    species_id text,
    -- The recorder's own identification, which a verifier never changes.
    original_species_id text,
    unlisted_species_name text,
    species_confidence species_confidence NOT NULL,
    observed_at timestamptz NOT NULL,
    utc_offset_minutes integer NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    accuracy_m double precision,
    count integer NOT NULL CHECK (count > 0),
    notes text NOT NULL DEFAULT '',
    details jsonb NOT NULL DEFAULT '{}',
    state record_state NOT NULL DEFAULT 'submitted',
    reject_reason text,
    -- Never cleared once set.
    is_count_only boolean NOT NULL,
    is_removed_from_public boolean NOT NULL DEFAULT false,
    -- A copy of users.is_suspended, because an index predicate cannot read another table.
    is_author_suspended boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    submitted_at timestamptz NOT NULL DEFAULT now(),

    cell_id integer NOT NULL GENERATED ALWAYS AS (compute_cell_id(lat, lng, is_count_only)) STORED,
    observed_date date NOT NULL
        GENERATED ALWAYS AS (compute_local_date(observed_at, utc_offset_minutes)) STORED,
    -- The record is on the community map, as a report or as part of a count.
    is_visible boolean NOT NULL GENERATED ALWAYS AS (
        is_record_visible(state, is_removed_from_public, is_author_suspended)
    ) STORED,
    -- The record's species, date and photos are public.
    is_publicly_listed boolean NOT NULL GENERATED ALWAYS AS (
        is_record_visible(state, is_removed_from_public, is_author_suspended) AND NOT is_count_only
    ) STORED
);
CREATE INDEX records_visible_by_cell ON records (cell_id, observed_date, sequence_number)
    INCLUDE (project_id, species_id, is_count_only) WHERE is_visible;
-- The included columns let card evaluation count a user's records from the index.
CREATE INDEX records_by_owner ON records (user_id, revision) INCLUDE (project_id, species_id);
CREATE INDEX records_by_survey ON records (survey_id) WHERE survey_id IS NOT NULL;

CREATE TABLE record_history (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    record_id uuid NOT NULL REFERENCES records ON DELETE CASCADE,
    verifier_id uuid REFERENCES users ON DELETE SET NULL,
    action history_action NOT NULL,
    species_id text,
    previous_species_id text,
    reason text,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX record_history_by_record ON record_history (record_id, id);
CREATE INDEX record_history_by_verifier ON record_history (verifier_id, id);

CREATE TABLE surveys (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES users,
    revision bigint NOT NULL,
    version integer NOT NULL DEFAULT 1,
    last_mutation_id uuid,
    observed_at timestamptz NOT NULL,
    utc_offset_minutes integer NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    accuracy_m double precision,
    duration_minutes integer NOT NULL,
    searcher_count integer NOT NULL,
    found_nothing boolean NOT NULL,
    notes text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX surveys_by_owner ON surveys (user_id, revision);

-- Deleted record and survey ids. They are per user, so that nobody can block another user's id.
CREATE TABLE tombstones (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX tombstones_by_owner ON tombstones (user_id, revision);

CREATE TABLE user_cards (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    card_id text NOT NULL,
    -- No foreign key: a card outlives the record that unlocked it.
    triggering_record_id uuid NOT NULL,
    unlocked_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, card_id)
);

-- Set when the owner deletes their account, so that a suspension outlasts the user row.
ALTER TABLE surveys ADD COLUMN was_author_suspended boolean NOT NULL DEFAULT false;

-- +goose Up
CREATE TABLE ranges (
    prefix          integer     PRIMARY KEY CHECK (prefix BETWEEN 0 AND 1048575),
    hash_count      integer     NOT NULL CHECK (hash_count > 0),
    refreshed_at    timestamptz NOT NULL,
    checksum        text        NOT NULL,
    source_etag     text        NOT NULL,
    encoded_entries bytea       NOT NULL
);

-- Hashes are incompressible, so EXTERNAL skips the compression attempt on each write.
ALTER TABLE ranges ALTER COLUMN encoded_entries SET STORAGE EXTERNAL;

-- +goose Down
DROP TABLE ranges;

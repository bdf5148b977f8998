-- +goose Up
CREATE TABLE waitlist_signups (
    id         bigint      GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    created_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE waitlist_signups;

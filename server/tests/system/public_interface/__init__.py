"""The names that outside clients rely on, against `hereabouts serve`, with no optional field."""

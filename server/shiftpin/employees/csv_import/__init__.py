"""The employee import: `reader` parses, `rows` validates, `plan` compares, `storage` saves."""

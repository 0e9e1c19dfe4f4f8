"""Tables and constraints, one module per domain."""

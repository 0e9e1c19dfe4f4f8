"""Rules and queries, one module per domain. Nothing here knows of HTTP."""

"""Small functions that depend on no other layer."""

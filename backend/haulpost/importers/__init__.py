"""Readers of outside data files."""

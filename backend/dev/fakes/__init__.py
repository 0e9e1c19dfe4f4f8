"""Fake providers for development and tests."""

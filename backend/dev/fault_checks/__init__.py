"""Breaks a throwaway production stack under load, and audits the result. See docs/deployment.md."""

"""Development tooling: the dev entry point, fake providers and sample data. None of it ships."""

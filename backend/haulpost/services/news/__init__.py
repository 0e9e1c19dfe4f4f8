"""News articles, the sources that they come from, and the fetching of those sources."""

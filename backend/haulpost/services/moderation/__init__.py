"""What moderators do. Every change is recorded with log.record_action."""

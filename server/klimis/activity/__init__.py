"""Reads the activity log and its flags. Database triggers write both, whatever the writer."""
